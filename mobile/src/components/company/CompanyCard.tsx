import type { Company } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { VerificationChip } from './VerificationChip';

export function CompanyCard({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const isVerified = company.verifiedAt !== null;
  return (
    <Card variant="hero">
      <Row>
        <IconCircle name="business" tone="brand" size={48} />
        <Column gap="xs" fill>
          <Text variant="heading">{company.name}</Text>
          <VerificationChip isVerified={isVerified} />
        </Column>
      </Row>
      <Column gap="xs">
        <Text variant="small" color="secondary">
          {t(`labels.industry.${company.industry}`)} · {t('company.size', { size: company.size })}
        </Text>
        <Text variant="caption" color="muted" selectable>
          {t('company.creditCode', { creditCode: company.creditCode })}
        </Text>
      </Column>
      {!isVerified && (
        <>
          <Divider />
          <Text variant="small" color="secondary">
            {t('company.unverified')}
          </Text>
        </>
      )}
    </Card>
  );
}

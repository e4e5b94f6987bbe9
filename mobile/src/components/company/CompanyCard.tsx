import type { Company } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { VerificationChip } from './VerificationChip';

export function CompanyCard({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const isVerified = company.verifiedAt !== null;
  return (
    <Card variant="hero">
      <Row gap="lg">
        <IconCircle name="business" tone="brand" size={56} />
        <Column gap="xs" fill>
          <Text variant="heading">{company.name}</Text>
          <Text variant="small" color="secondary">
            {t(`labels.industry.${company.industry}`)} · {t('company.size', { size: company.size })}
          </Text>
        </Column>
      </Row>
      <Row wrap justify="space-between" gap="sm">
        <VerificationChip isVerified={isVerified} />
        <Text variant="caption" color="muted" tabular selectable>
          {company.creditCode}
        </Text>
      </Row>
      {!isVerified && (
        <Text variant="small" color="secondary">
          {t('company.unverified')}
        </Text>
      )}
    </Card>
  );
}

import type { CheckType, ConsentRequest } from '@spotlit/common/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';

import { ConsentStatusChip } from './ConsentStatusChip';

const CHECK_ICONS: Record<CheckType, IconName> = {
  identity: 'id-card',
  education: 'school',
  employment: 'briefcase',
  court_records: 'library',
};

interface ConsentSummaryProps {
  request: ConsentRequest;
  /** The name of the other party. */
  name: string;
  statusText?: string;
  notice?: ReactNode;
}

export function ConsentSummary({
  request,
  name,
  statusText,
  notice,
}: ConsentSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <>
      <Column>
        <Card variant="hero">
          <Row>
            <Avatar name={name} size={48} />
            <Column gap="none" fill>
              <Text variant="heading">{name}</Text>
              <Text variant="small" color="secondary">
                {t('labels.orderType.background_check')}
              </Text>
              <Text variant="small" color="muted">
                {request.positionTitle[language]}
              </Text>
            </Column>
          </Row>
          <Divider />
          <Row gap="sm" wrap>
            <ConsentStatusChip status={request.status} />
            {!!statusText && (
              <Text variant="small" color="secondary">
                {statusText}
              </Text>
            )}
          </Row>
        </Card>
        {notice}
      </Column>
      <Section title={t('services.consent.scope')}>
        <Column gap="none">
          {request.checkTypes.map((type) => (
            <ListRow
              key={type}
              variant="plain"
              icon={CHECK_ICONS[type]}
              title={t(`labels.checkType.${type}`)}
              subtitle={t(`services.checkDescriptions.${type}`)}
            />
          ))}
        </Column>
      </Section>
    </>
  );
}

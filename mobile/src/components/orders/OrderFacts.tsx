import type { Order } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';
import { useCurrentUser } from '@/stores/session';

/** The leading characters of the id, short enough to read out to support. */
const ORDER_NUMBER_LENGTH = 8;

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Row align="flex-start" justify="space-between" gap="lg">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="small" align="right" selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

export function OrderFacts({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { role } = useCurrentUser();
  const { details } = order;
  const separator = t('orders.facts.separator');

  return (
    <Card variant="secondary">
      {role === 'expert' && <Fact label={t('orders.facts.company')} value={order.company.name} />}
      {details.type === 'quota' ? (
        <Fact
          label={t('orders.facts.pack')}
          value={t('orders.downloads', { total: details.downloadCount })}
        />
      ) : (
        <Fact label={t('orders.facts.position')} value={details.positionTitle[language]} />
      )}
      {details.type === 'background_check' && (
        <>
          <Fact
            label={t('orders.facts.candidate')}
            value={order.candidateName ?? t('orders.deletedCandidate')}
          />
          <Fact
            label={t('orders.facts.checks')}
            value={details.checkTypes.map((type) => t(`labels.checkType.${type}`)).join(separator)}
          />
        </>
      )}
      {details.type === 'outsourcing' && (
        <>
          <Fact
            label={t('orders.facts.headcount')}
            value={t('orders.hires', { count: details.headcount })}
          />
          <Fact
            label={t('orders.facts.channels')}
            value={details.channels
              .map((channel) => t(`labels.recruitingChannel.${channel}`))
              .join(separator)}
          />
        </>
      )}
      {!!order.placedByName && (
        <Fact label={t('orders.facts.placedBy')} value={order.placedByName} />
      )}
      <Fact
        label={t('orders.facts.number')}
        value={order.id.slice(0, ORDER_NUMBER_LENGTH).toUpperCase()}
      />
      {details.type === 'outsourcing' && !!details.requirements && (
        <>
          <Divider />
          <Column gap="xs">
            <Text variant="small" color="muted">
              {t('orders.facts.requirements')}
            </Text>
            <Text variant="small">{details.requirements}</Text>
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});

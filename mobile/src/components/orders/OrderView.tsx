import type { Order } from '@spotlit/common/api';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentUser } from '@/stores/session';

import { OrderCard } from './OrderCard';
import { OrderFacts } from './OrderFacts';
import { OrderReport } from './OrderReport';
import { OrderTimeline } from './OrderTimeline';
import { OutsourcingTracking } from './OutsourcingTracking';
import { RefundNotices } from './RefundNotices';

/** The order as both the company and its expert see it. `children` are more plain ListRows. */
export function OrderView({
  order,
  children,
}: {
  order: Order;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const isExpert = useCurrentUser().role === 'expert';
  const { details, threadId } = order;
  const notes = order.updates.filter(({ kind }) => kind === 'note').reverse();
  const openThreadTitle = t(isExpert ? 'orders.expert.openThread' : 'orders.openThread');
  const facts = (
    <Section title={t('orders.details')}>
      <OrderFacts order={order} />
    </Section>
  );

  return (
    <>
      <Column>
        <OrderCard order={order} />
        <RefundNotices order={order} />
        <OrderReport order={order} />
        {threadId && (
          <RowGroup>
            <ListRow
              variant="plain"
              icon="chatbubbles"
              title={
                order.deliveredAt || order.cancelledAt ? t('orders.viewThread') : openThreadTitle
              }
              onPress={() => router.navigate(`/threads/${threadId}`)}
            />
            {children}
          </RowGroup>
        )}
      </Column>
      {/* The expert needs the brief first, and the company the progress. */}
      {isExpert && facts}
      <Section title={t('orders.progress')}>
        <OrderTimeline order={order} />
      </Section>
      {details.type === 'outsourcing' && order.paidAt && (
        <OutsourcingTracking channels={details.channels} updates={order.updates} />
      )}
      {notes.length > 0 && (
        <Section title={t('orders.tracking.notes')}>
          {notes.map(({ id, text, createdAt }) => (
            <Card key={id} variant="secondary">
              <Column gap="xs">
                <Text variant="caption" color="muted">
                  {formatDateTime(createdAt)}
                </Text>
                <Text variant="small" color="secondary" selectable>
                  {text}
                </Text>
              </Column>
            </Card>
          ))}
        </Section>
      )}
      {!isExpert && facts}
    </>
  );
}

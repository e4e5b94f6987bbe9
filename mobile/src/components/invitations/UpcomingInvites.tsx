import type { UpcomingInvite } from '@spotlit/common/api';
import { useUpcomingInvites } from '@spotlit/common/queries/invitations';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VerificationChip } from '@/components/company/VerificationChip';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

function InviteCard({ invite }: { invite: UpcomingInvite }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const { company, deadline } = invite;
  return (
    <Card variant="secondary" onPress={() => router.push(`/invite/${invite.inviteCode}`)}>
      <Row>
        <IconCircle name="videocam" tone="brand" size={44} />
        <Column gap="none" fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {invite.title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {company.name} · {invite.city.name[language]}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Row gap="sm" wrap>
        <VerificationChip isVerified={company.isVerified} />
        {deadline && (
          <StatusChip
            icon="time-outline"
            label={t('openings.until', { date: formatDate(deadline) })}
          />
        )}
      </Row>
    </Card>
  );
}

/** The Home section. It renders nothing without invitations. */
export function UpcomingInvites(): ReactElement | null {
  const { t } = useTranslation();
  const query = useUpcomingInvites();
  const invites = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (invites.length === 0 && !query.isError) return null;

  return (
    <Section title={t('invitations.upcoming.title')}>
      <QueryState query={query} compact>
        {() => invites.map((invite) => <InviteCard key={invite.inviteCode} invite={invite} />)}
      </QueryState>
      <ShowMoreButton query={query} />
    </Section>
  );
}

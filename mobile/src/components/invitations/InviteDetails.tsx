import type { Invite } from '@spotlit/common/api';
import { spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VerificationChip } from '@/components/company/VerificationChip';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

const PROGRESS_TONES = { started: 'info', completed: 'success', withdrawn: 'warning' } as const;

function StatusNotice({ invite: { progress, isAccepting, company } }: { invite: Invite }) {
  const { t } = useTranslation();
  if (progress && progress !== 'invited') {
    return <Notice tone={PROGRESS_TONES[progress]} message={t(`invitations.invite.${progress}`)} />;
  }
  if (!isAccepting) return <Notice tone="warning" message={t('errors.opening_closed')} />;
  if (!company.isVerified)
    return <Notice tone="warning" message={t('invitations.invite.unverified')} />;
  return null;
}

export function InviteDetails({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateTime } = useFormatter();
  const { company, deadline, description } = invite;
  return (
    <>
      <Column align="center">
        <IconCircle name="business" tone="brand" size={64} />
        <Column gap="none">
          <Text variant="heading" align="center">
            {company.name}
          </Text>
          <Text variant="small" color="muted" align="center">
            {t('invitations.invite.invitesYou')}
          </Text>
        </Column>
        <Text variant="display" role="heading" align="center">
          {invite.title}
        </Text>
        <Row gap="sm" wrap justify="center">
          <VerificationChip isVerified={company.isVerified} />
          <StatusChip icon="location-outline" label={invite.city.name[language]} />
          <StatusChip icon="language-outline" label={t(`labels.language.${invite.language}`)} />
        </Row>
      </Column>
      <StatusNotice invite={invite} />
      <Column>
        <Card variant="secondary" style={styles.facts}>
          <ListRow
            variant="plain"
            icon="videocam"
            title={t('openings.questionCount', { count: invite.questionCount })}
            subtitle={t('invitations.invite.questions')}
          />
          <ListRow
            variant="plain"
            icon="refresh"
            title={t('invitations.invite.attempt')}
            subtitle={t('invitations.invite.attemptHint')}
          />
          {deadline && (
            <ListRow
              variant="plain"
              icon="time"
              title={t('openings.until', { date: formatDateTime(deadline) })}
              subtitle={t('invitations.invite.deadline')}
            />
          )}
        </Card>
        <Text variant="small" color="muted">
          {t('invitations.invite.privacy', { company: company.name })}
        </Text>
      </Column>
      {description !== '' && (
        <Section title={t('invitations.invite.about')}>
          <Text color="secondary">{description}</Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 0, paddingVertical: spacing.sm },
});

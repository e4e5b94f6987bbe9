import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { InvitationPreview } from '@spotlit/common/api';
import {
  planInvitations,
  PREVIEW_GROUPS,
  type PreviewEntry,
} from '@spotlit/common/openings/nameList';
import { useInviteCandidates } from '@spotlit/common/queries/invitations';
import { spacing } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';

import { PreviewRow } from './PreviewRow';

interface PreviewPanelProps {
  openingId: string;
  preview: InvitationPreview;
  /** What is left of today's limit, if known. */
  remainingCount?: number;
  /** `isComplete` means that no row is left to correct or to send another day. */
  onSent: (isComplete: boolean) => void;
  onClose: () => void;
}

/** The content of a full sheet. */
export function PreviewPanel({
  openingId,
  preview,
  remainingCount,
  onSent,
  onClose,
}: PreviewPanelProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const inviteCandidates = useInviteCandidates();
  const [group, setGroup] = useState(
    PREVIEW_GROUPS.find((name) => preview[name].length > 0) ?? 'invitees',
  );
  const { invitees, isOverLimit, skippedCount, isComplete } = planInvitations(
    preview,
    remainingCount,
  );

  async function sendInvitations(): Promise<void> {
    const { sentCount } = await inviteCandidates.mutateAsync({
      path: { openingId },
      body: { invitees },
    });
    showToast(t('invitations.preview.sent', { count: sentCount }));
    onSent(isComplete);
  }

  return (
    <Column fill style={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
      <SegmentedControl
        label={t('invitations.preview.groups')}
        options={PREVIEW_GROUPS.map((value) => ({
          value,
          label: t(`invitations.preview.${value}`, { total: preview[value].length }),
        }))}
        value={group}
        onChange={setGroup}
      />
      <BottomSheetFlatList<PreviewEntry>
        key={group}
        data={preview[group]}
        renderItem={({ item }: { item: PreviewEntry }) => <PreviewRow entry={item} />}
        initialNumToRender={12}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            compact
            icon="list"
            tone="neutral"
            title={t(`invitations.preview.empty.${group}`)}
          />
        }
      />
      {isOverLimit && (
        <Notice
          tone="warning"
          message={t('invitations.preview.overLimit', { remaining: remainingCount })}
        />
      )}
      {invitees.length > 0 && skippedCount > 0 && (
        <Text variant="small" color="warning" align="center">
          {t('invitations.preview.skipped', { count: skippedCount })}
        </Text>
      )}
      {invitees.length > 0 ? (
        <Button
          title={t('invitations.preview.send', { count: invitees.length })}
          onPress={sendInvitations}
        />
      ) : (
        <Button title={t('invitations.preview.edit')} variant="secondary" onPress={onClose} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
});

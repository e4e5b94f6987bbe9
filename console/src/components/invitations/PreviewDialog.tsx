import type { InvitationPreview } from '@spotlit/common/api';
import {
  planInvitations,
  PREVIEW_GROUPS,
  type PreviewEntry,
} from '@spotlit/common/openings/nameList';
import { formatPhone } from '@spotlit/common/phone';
import { useInviteCandidates } from '@spotlit/common/queries/invitations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoList } from 'react-icons/io5';

import { Button } from '@/components/ui/Button';
import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/states';
import { Table } from '@/components/ui/Table';
import { Tabs } from '@/components/ui/Tabs';
import { showToast } from '@/components/ui/toast';

const PAGE_SIZE = 200;

function EntryTable({ entries }: { entries: PreviewEntry[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function describeEntry(entry: PreviewEntry): string | null {
    if ('cause' in entry) return t(`invitations.preview.causes.${entry.cause}`);
    if (!('firstRowNumber' in entry)) return entry.name;
    if (entry.firstRowNumber === null) return t('invitations.preview.alreadyInvited');
    return t('invitations.preview.repeats', { number: entry.firstRowNumber });
  }

  return (
    <Table
      label={t('invitations.preview.groups')}
      // One pasted line can hold several numbers, so rowNumber is not unique.
      rows={entries
        .slice(0, visibleCount)
        .map((entry, index) => ({ ...entry, key: String(index) }))}
      getRowKey={({ key }) => key}
      columns={[
        {
          header: t('results.invite.row'),
          className: 'w-16 text-muted',
          renderCell: ({ rowNumber }) => rowNumber,
        },
        {
          header: t('results.invite.entry'),
          className: 'w-48 font-semibold wrap-anywhere',
          renderCell: (entry) => ('cause' in entry ? entry.value : formatPhone(entry.phone)),
        },
        { header: t('results.invite.detail'), renderCell: describeEntry },
      ]}
      footer={
        visibleCount < entries.length && (
          <Button
            variant="ghost"
            size="small"
            onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          >
            {t('shell.loadMore')}
          </Button>
        )
      }
    />
  );
}

interface PreviewDialogProps {
  openingId: string;
  preview: InvitationPreview;
  remainingCount: number;
  /** `isComplete` means that no row is left to correct or to send another day. */
  onSent: (isComplete: boolean) => void;
  onClose: () => void;
}

export function PreviewDialog({
  openingId,
  preview,
  remainingCount,
  onSent,
  onClose,
}: PreviewDialogProps): ReactElement {
  const { t } = useTranslation();
  const inviteCandidates = useInviteCandidates();
  const [group, setGroup] = useState(
    PREVIEW_GROUPS.find((name) => preview[name].length > 0) ?? 'invitees',
  );
  const { invitees, isOverLimit, skippedCount, isComplete } = planInvitations(
    preview,
    remainingCount,
  );

  function sendInvitations(): void {
    inviteCandidates.mutate(
      { path: { openingId }, body: { invitees } },
      {
        onSuccess: ({ sentCount }) => {
          showToast(t('invitations.preview.sent', { count: sentCount }));
          onSent(isComplete);
        },
      },
    );
  }

  return (
    <Dialog title={t('invitations.preview.title')} onClose={onClose}>
      <Tabs
        label={t('invitations.preview.groups')}
        options={PREVIEW_GROUPS.map((value) => ({
          value,
          label: t(`invitations.preview.${value}`, { total: preview[value].length }),
        }))}
        value={group}
        onChange={setGroup}
      />
      <div className="flex h-80 flex-col">
        {preview[group].length > 0 ? (
          <EntryTable key={group} entries={preview[group]} />
        ) : (
          <EmptyState
            icon={IoList}
            tone="neutral"
            title={t(`invitations.preview.empty.${group}`)}
          />
        )}
      </div>
      {isOverLimit && (
        <Notice tone="warning">
          {t('invitations.preview.overLimit', { remaining: remainingCount })}
        </Notice>
      )}
      <DialogActions>
        <p data-tone="warning" className="flex-1 text-tone-text">
          {skippedCount > 0 && t('invitations.preview.skipped', { count: skippedCount })}
        </p>
        <Button onClick={onClose}>{t('common.cancel')}</Button>
        {invitees.length > 0 && (
          <Button variant="primary" loading={inviteCandidates.isPending} onClick={sendInvitations}>
            {t('invitations.preview.send', { count: invitees.length })}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}

import type { ApplicationNote } from '@spotlit/common/api';
import {
  useApplicationNotes,
  useDeleteApplicationNote,
} from '@spotlit/common/queries/applications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

import { NoteSheet } from './NoteSheet';

function NoteCard({ applicationId, note }: { applicationId: string; note: ApplicationNote }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const confirm = useConfirm();
  const deleteNote = useDeleteApplicationNote();
  const authorName = note.author.displayName ?? t('applications.detail.formerColleague');

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('applications.notes.deleteTitle'),
      message: t('applications.notes.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteNote.mutate({ path: { applicationId, noteId: note.id } });
  }

  return (
    <Card variant="secondary">
      <Row>
        <Avatar name={authorName} size={36} />
        <Column gap="none" fill>
          <Text variant="label">{authorName}</Text>
          <Text variant="caption" color="muted">
            {formatRelativeTime(note.createdAt)}
          </Text>
        </Column>
        {note.isOwn && (
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('applications.notes.delete')}
            onPress={confirmDeletion}
          />
        )}
      </Row>
      <Text variant="small" color="secondary" selectable>
        {note.text}
      </Text>
    </Card>
  );
}

export function TeamNotes({ applicationId }: { applicationId: string }): ReactElement {
  const { t } = useTranslation();
  const notes = useApplicationNotes(applicationId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Section
      title={t('applications.notes.title')}
      description={t('applications.notes.description')}
    >
      <QueryState query={notes} compact>
        {({ pages }) =>
          pages
            .flatMap((page) => page.items)
            .map((note) => <NoteCard key={note.id} applicationId={applicationId} note={note} />)
        }
      </QueryState>
      {notes.hasNextPage && (
        <Button
          title={t('applications.notes.showOlder')}
          variant="ghost"
          size="small"
          onPress={() => notes.fetchNextPage()}
        />
      )}
      <Button
        title={t('applications.notes.add')}
        icon="add"
        variant="secondary"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <NoteSheet
        applicationId={applicationId}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}

import type { TeamMember, TeamRole } from '@spotlit/common/api';
import { formatPhone } from '@spotlit/common/phone';
import { useRemoveMember, useSetMemberRole } from '@spotlit/common/queries/team';
import { spacing } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Column, Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentUser } from '@/stores/session';

import { RoleOptions } from './RoleOptions';

interface MemberFormProps {
  member: TeamMember;
  name: string;
  isSelf: boolean;
  onDone: () => void;
}

function MemberForm({ member, name, isSelf, onDone }: MemberFormProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const setMemberRole = useSetMemberRole();
  const removeMember = useRemoveMember();
  const [role, setRole] = useState(member.role as TeamRole);
  const path = { userId: member.id };

  async function saveRole(): Promise<void> {
    await setMemberRole.mutateAsync({ path, body: { role } });
    onDone();
  }

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('company.team.removeTitle', { name }),
      message: t('company.team.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await removeMember.mutateAsync({ path });
    onDone();
  }

  return (
    <>
      <RoleOptions value={role} onChange={setRole} />
      {member.role === 'employer_admin' && (
        <Text variant="small" color="muted">
          {t('company.team.adminLossHint')}
        </Text>
      )}
      <Column gap="sm">
        <Button
          title={t('company.team.saveRole')}
          disabled={role === member.role}
          onPress={saveRole}
        />
        {!isSelf && (
          <Button
            title={t('company.team.remove')}
            variant="destructive"
            onPress={confirmAndRemove}
          />
        )}
      </Column>
    </>
  );
}

export function MemberRow({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const phone = formatPhone(member.phone ?? '');
  const name = member.displayName ?? phone;
  const isSelf = member.id === user.id;
  const canEdit = user.role === 'employer_admin';
  const closeSheet = () => setIsOpen(false);

  const summary = (
    <Row style={styles.row}>
      <Avatar name={member.displayName ?? ''} size={40} />
      <Column gap="xs" fill>
        <Row gap="sm">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {isSelf ? t('company.team.you', { name }) : name}
          </Text>
          <View style={styles.role}>
            <StatusChip
              label={t(`labels.role.${member.role}`)}
              tone={member.role === 'employer_admin' ? 'brand' : 'neutral'}
            />
          </View>
        </Row>
        <Text variant="small" color="muted">
          {phone}
        </Text>
      </Column>
    </Row>
  );

  return (
    <>
      {canEdit ? <Touchable onPress={() => setIsOpen(true)}>{summary}</Touchable> : summary}
      <Sheet visible={isOpen} title={name} onClose={closeSheet}>
        <MemberForm member={member} name={name} isSelf={isSelf} onDone={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  name: { flex: 1 },
  role: { flexShrink: 0 },
});

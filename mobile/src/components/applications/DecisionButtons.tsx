import type { ApplicationDecision } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';

interface DecisionButtonsProps {
  disabled: boolean;
  /** The decision that is being saved. */
  pendingDecision?: ApplicationDecision | null;
  onDecide: (decision: ApplicationDecision) => void;
}

export function DecisionButtons({
  disabled,
  pendingDecision,
  onDecide,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Button
        title={t('applications.decision.reject')}
        variant="secondary"
        disabled={disabled}
        loading={pendingDecision === 'rejected'}
        onPress={() => onDecide('rejected')}
        style={styles.reject}
      />
      <Button
        title={t('applications.decision.shortlist')}
        icon="checkmark"
        disabled={disabled}
        loading={pendingDecision === 'shortlisted'}
        onPress={() => onDecide('shortlisted')}
        style={styles.shortlist}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ reject: { flex: 2 }, shortlist: { flex: 3 } });

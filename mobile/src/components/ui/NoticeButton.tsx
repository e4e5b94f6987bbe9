import { spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';

interface NoticeButtonProps {
  title: string;
  onPress: () => unknown;
}

/** The action of a Notice, passed as its child. */
export function NoticeButton(props: NoticeButtonProps): ReactElement {
  return <Button {...props} variant="secondary" size="small" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
});

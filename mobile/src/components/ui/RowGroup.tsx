import { spacing } from '@spotlit/common/tokens';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from './Card';

/** A card of related rows with dividers between them. A ListRow inside it is `plain`. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card variant="secondary" style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingVertical: spacing.xs, paddingLeft: spacing.md },
});

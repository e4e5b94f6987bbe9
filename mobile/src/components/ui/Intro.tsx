import type { ReactElement } from 'react';

import { Column } from './Flex';
import { Text } from './Text';

/** The large question and explanation that open a single-purpose screen. */
export function Intro({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="muted">{description}</Text>
    </Column>
  );
}

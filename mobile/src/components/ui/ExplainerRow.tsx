import type { Tone } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from './Flex';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface ExplainerRowProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  children?: ReactNode;
}

/** One point of an explanation. Unlike ListRow, it is not pressable and never truncates. */
export function ExplainerRow({
  icon,
  tone,
  title,
  message,
  children,
}: ExplainerRowProps): ReactElement {
  return (
    <Row align={title ? 'flex-start' : 'center'}>
      <IconCircle name={icon} tone={tone} size={36} />
      <Column gap="xs" fill>
        <Column gap="none">
          {!!title && <Text variant="label">{title}</Text>}
          <Text variant="small" color={title ? 'muted' : 'secondary'}>
            {message}
          </Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

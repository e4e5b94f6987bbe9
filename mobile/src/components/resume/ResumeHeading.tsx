import { formatPhone } from '@spotlit/common/phone';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/stores/session';

/** The candidate's own name and number, above the preview of their resume. */
export function ResumeHeading(): ReactElement {
  const { displayName, phone } = useCurrentUser();
  return (
    <Row>
      <Avatar name={displayName} size={52} />
      <Column gap="none" fill>
        <Text variant="title">{displayName}</Text>
        <Text variant="small" color="muted">
          {formatPhone(phone ?? '')}
        </Text>
      </Column>
    </Row>
  );
}

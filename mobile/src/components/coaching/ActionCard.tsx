import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface ActionCardProps {
  icon: IconName;
  eyebrow: string;
  title: string;
  message: string;
  action: string;
  href: Href;
}

/** The recommended next action. */
export function ActionCard(props: ActionCardProps): ReactElement {
  return (
    <Card variant="hero">
      <Column gap="lg">
        <Column gap="sm">
          <Row>
            <Column gap="xs" fill>
              <Text variant="label" color="brand">
                {props.eyebrow}
              </Text>
              <Text variant="title" role="heading" numberOfLines={3}>
                {props.title}
              </Text>
            </Column>
            <IconCircle name={props.icon} size={48} />
          </Row>
          <Text variant="small" color="secondary">
            {props.message}
          </Text>
        </Column>
        <Button title={props.action} onPress={() => router.push(props.href)} />
      </Column>
    </Card>
  );
}

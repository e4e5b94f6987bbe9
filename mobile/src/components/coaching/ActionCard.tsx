import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { InterviewerPortrait } from '@/components/interview/interviewer/InterviewerPortrait';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface ActionCardProps {
  /** Without an icon, the card shows the interviewer. */
  icon?: IconName;
  eyebrow: string;
  title: string;
  message: string;
  action: string;
  href: Href;
}

const PICTURE_SIZE = 44;

/** The recommended next action. */
export function ActionCard(props: ActionCardProps): ReactElement {
  return (
    <Card variant="hero">
      <Column gap="lg">
        <Column gap="sm">
          <Row>
            {props.icon ? (
              <IconCircle name={props.icon} size={PICTURE_SIZE} />
            ) : (
              <InterviewerPortrait size={PICTURE_SIZE} />
            )}
            <Column fill>
              <Text variant="label" color="brand">
                {props.eyebrow}
              </Text>
            </Column>
          </Row>
          <Text variant="title" role="heading" numberOfLines={3}>
            {props.title}
          </Text>
          <Text variant="small" color="secondary">
            {props.message}
          </Text>
        </Column>
        <Button title={props.action} onPress={() => router.push(props.href)} />
      </Column>
    </Card>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Card, Column, Row, Text } from '../ui';
import { CoachAvatar } from './CoachAvatar';

interface Props {
  title: string;
  text: string;
  children?: ReactNode;
}

export function CoachNote({ title, text, children }: Props): ReactElement {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <CoachAvatar />
        <Column isFlexible gap="xs">
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text color="textSecondary">{text}</Text>
          {children}
        </Column>
      </Row>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { Skeleton, Text } from '../../components/ui';
import { Bubble } from './Bubble';

const LINE_WIDTHS = ['100%', '92%', '58%'] as const;

export function PendingBubble({ dogName }: { dogName: string }): ReactElement {
  return (
    <Bubble author="coach" accessible aria-busy>
      <Text variant="caption" color="textSecondary">
        Reading {dogName}’s history…
      </Text>
      {LINE_WIDTHS.map(width => (
        <Skeleton key={width} height={10} width={width} />
      ))}
    </Bubble>
  );
}

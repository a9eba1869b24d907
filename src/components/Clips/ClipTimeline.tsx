import {
  describeClipEvent,
  formatTimer,
  type ClipTimeline as Timeline,
} from '@doorstep/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Pill, Row, Text, Touchable } from '../ui';
import { ActivityBars } from './ActivityBars';

interface Props {
  timeline: Timeline | undefined;
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function ClipTimeline({ timeline, ...seekProps }: Props): ReactElement {
  const { positionSec, durationSec, onSeek } = seekProps;
  return (
    <View style={styles.timeline}>
      <ActivityBars bars={timeline?.bars ?? []} {...seekProps} />
      <Row justify="space-between" style={styles.times}>
        <Text variant="caption" color="textSecondary">
          {formatTimer(Math.floor(positionSec))}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTimer(durationSec)}
        </Text>
      </Row>
      <ScrollView horizontal contentContainerStyle={styles.events}>
        {timeline?.events.map(event => (
          <Touchable
            key={`${event.sign}-${event.startSec}`}
            accessibilityLabel={`Play from ${describeClipEvent(event)}`}
            onPress={() => onSeek(event.startSec)}
            style={styles.event}
          >
            <Pill tone="mild" icon={Play} label={describeClipEvent(event)} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.sm },
  times: { paddingTop: spacing.sm },
  events: { gap: spacing.sm },
  event: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

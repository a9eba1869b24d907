import {
  describeClipEvent,
  formatTimer,
  type ClipTimeline as Timeline,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Row, Text, Touchable } from '../ui';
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
      <Row gap="md" style={styles.labels}>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatTimer(Math.floor(positionSec))}
        </Text>
        <ScrollView horizontal contentContainerStyle={styles.events}>
          {timeline?.events.map(event => (
            <Touchable
              key={`${event.sign}-${event.startSec}`}
              accessibilityLabel={`Play from ${describeClipEvent(event)}`}
              onPress={() => onSeek(event.startSec)}
              style={styles.event}
            >
              <Text variant="label" color="mild">
                {describeClipEvent(event)}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatTimer(durationSec)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.sm },
  labels: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  events: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  event: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

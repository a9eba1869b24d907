import { describeClipLimitation, type ClipReading } from '@doorstep/core';
import type { ReactElement } from 'react';
import { CoachAvatar } from '../Coach/CoachAvatar';
import { Button, Text } from '../ui';
import { ClipNotice } from './ClipNotice';
import { getReadingSubtitle, getReadingTitle } from './readingText';

interface Props {
  reading: ClipReading;
  /** Shown before what could not be judged. */
  summary?: string;
  /** Without it, no button is shown. */
  onAccept?(): void;
}

export function ReadingNotice({
  reading,
  summary,
  onAccept,
}: Props): ReactElement {
  const details = [summary, ...reading.limitations.map(describeClipLimitation)]
    .filter(Boolean)
    .join(' ');
  return (
    <ClipNotice
      leading={<CoachAvatar />}
      title={getReadingTitle(reading)}
      subtitle={getReadingSubtitle(reading)}
      action={
        onAccept && (
          <Button
            label="Accept"
            variant="secondary"
            size="small"
            onPress={onAccept}
          />
        )
      }
    >
      {details !== '' && (
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      )}
    </ClipNotice>
  );
}

import type { Session } from '@doorstep/core';
import Film from 'lucide-react-native/icons/film';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAttachVideo } from '../../hooks/clips/useAttachVideo';
import { useSessionClip } from '../../hooks/clips/useClip';
import { colors } from '../../theme';
import { Banner, Column, FieldError, ListGroup, ListRow } from '../ui';
import { AttachedVideoRow } from './AttachedVideoRow';

/** The system picker lists files, which on iOS excludes the photo library. */
const MISSING_VIDEO_HINT =
  'Can’t find your video? In Photos or your camera’s app, share it and save it to Files first.';

export function AttachVideoRow({
  session,
}: {
  session: Session;
}): ReactElement | null {
  const clip = useSessionClip(session);
  const { pickVideo, isAttaching, wasCanceled, errorMessage } = useAttachVideo(
    session.id,
  );

  if (clip) {
    return clip.source === 'file' ? <AttachedVideoRow clip={clip} /> : null;
  }
  return (
    <Column gap="sm">
      <ListGroup>
        <ListRow
          icon={Film}
          title="Attach a video"
          subtitle={
            session.type === 'absence'
              ? 'From any camera, trimmed to your time out'
              : 'From any camera'
          }
          leading={
            isAttaching ? (
              <ActivityIndicator color={colors.info} style={styles.spinner} />
            ) : undefined
          }
          onPress={isAttaching ? undefined : pickVideo}
        />
      </ListGroup>
      {wasCanceled && <Banner icon={Info} message={MISSING_VIDEO_HINT} />}
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // As wide as the icon tile that it replaces.
  spinner: { width: 36 },
});

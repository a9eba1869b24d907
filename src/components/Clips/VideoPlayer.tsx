import type { Clip } from '@doorstep/core';
import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import Video, { type OnLoadData, type VideoRef } from 'react-native-video';
import { useClipThumbnail } from '../../hooks/clips/useClipThumbnail';
import { colors, radii, spacing } from '../../theme';
import { IconButton } from '../ui';
import { ClipTimeline } from './ClipTimeline';

interface Props {
  clip: Clip;
  /** Undefined while it is being resolved. */
  url: string | undefined;
  onError(): void;
}

export function VideoPlayer({ clip, url, onError }: Props): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const isFocused = useIsFocused();
  const [playback, setPlayback] = useState<'idle' | 'playing' | 'paused'>(
    'idle',
  );
  const [positionSec, setPositionSec] = useState(0);
  const [loadedDurationSec, setLoadedDurationSec] = useState<number>();
  const isLoaded = loadedDurationSec !== undefined;
  const isPlaying = playback === 'playing';
  const thumbnailUrl = useClipThumbnail(clip, isLoaded ? url : undefined);

  function seekTo(targetSec: number): void {
    videoRef.current?.seek(targetSec);
    setPositionSec(targetSec);
  }

  function playFrom(targetSec: number): void {
    seekTo(targetSec);
    setPlayback('playing');
  }

  function handleLoad({ duration }: OnLoadData): void {
    // A streamed WebM file declares no duration.
    setLoadedDurationSec(isFinite(duration) ? duration : 0);
    // The timeline can be tapped before there is a player to seek.
    if (!isLoaded && positionSec > 0) {
      seekTo(positionSec);
    }
  }

  function handleEnd(): void {
    setPlayback('idle');
    seekTo(0);
  }

  return (
    <View>
      <View style={styles.frame}>
        {url !== undefined && (
          <Video
            ref={videoRef}
            testID="clip-video"
            source={{ uri: url }}
            paused={!isPlaying || !isFocused}
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            onLoad={handleLoad}
            onProgress={({ currentTime }) => setPositionSec(currentTime)}
            onEnd={handleEnd}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
        {playback === 'idle' && thumbnailUrl !== undefined && (
          <Image
            testID="clip-thumbnail"
            source={{ uri: thumbnailUrl }}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isLoaded ? (
          <IconButton
            icon={isPlaying ? Pause : Play}
            accessibilityLabel={isPlaying ? 'Pause clip' : 'Play clip'}
            onPress={() => setPlayback(isPlaying ? 'paused' : 'playing')}
            style={styles.playButton}
          />
        ) : (
          <ActivityIndicator
            aria-label="Loading the clip"
            color={colors.onHeroSecondary}
          />
        )}
      </View>
      <ClipTimeline
        timeline={clip.reading?.timeline}
        positionSec={positionSec}
        durationSec={clip.durationSec || Math.round(loadedDurationSec ?? 0)}
        onSeek={playFrom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  playButton: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});

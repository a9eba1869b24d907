import type { Clip } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeApiError } from '../../api/ApiError';
import { useClipProgress } from '../../hooks/clips/useClipProgress';
import { colors } from '../../theme';
import { Button, IconTile, ProgressBar, useToast } from '../ui';
import { ClipNotice } from './ClipNotice';
import { CLIP_STATUS_CONTENT } from './clipStatusContent';

interface Props {
  clip: Clip;
  children?: ReactNode;
}

/** Says why `clip` has no reading yet, and offers the next action. */
export function ClipStatusNotice({ clip, children }: Props): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const { status, uploadFraction, canRetry, retryClip } = useClipProgress(
    clip,
    error => showToast('error', describeApiError(error)),
  );
  const { icon, tone, title, subtitle } = CLIP_STATUS_CONTENT[status];

  function renderAction(): ReactElement | null {
    if (status === 'subscriptionRequired') {
      return (
        <Button
          label="See subscriptions"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Paywall')}
        />
      );
    }
    if (canRetry) {
      return (
        <Button
          label="Retry"
          variant="secondary"
          size="small"
          onPress={retryClip}
        />
      );
    }
    const isBusy = status === 'uploading' || status === 'reading';
    return isBusy && uploadFraction === undefined ? (
      <ActivityIndicator color={colors.info} />
    ) : null;
  }

  return (
    <ClipNotice
      leading={<IconTile icon={icon} tone={tone} isRound />}
      title={title}
      subtitle={subtitle}
      action={renderAction()}
    >
      {uploadFraction !== undefined && (
        <ProgressBar accessibilityLabel="Upload" fraction={uploadFraction} />
      )}
      {children}
    </ClipNotice>
  );
}

import type { Clip } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeApiError } from '../../api/ApiError';
import { useClipProgress } from '../../hooks/clips/useClipProgress';
import { colors } from '../../theme';
import { Button, IconButton, IconTile, ProgressBar, useToast } from '../ui';
import { ClipNotice } from './ClipNotice';
import { CLIP_STATUS_CONTENT } from './clipStatusContent';

interface Props {
  clip: Clip;
  /** Offered when the status has no other action. */
  onRemove?(): void;
}

/** Says why `clip` has no reading yet, and offers the next action. */
export function ClipStatusNotice({ clip, onRemove }: Props): ReactElement {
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
          label="Subscribe"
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
    if (onRemove) {
      return (
        <IconButton
          icon={Trash}
          color="textSecondary"
          accessibilityLabel="Remove clip"
          onPress={onRemove}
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
    </ClipNotice>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  ApiError,
  describeApiError,
  type ApiErrorCode,
} from '../../api/ApiError';
import {
  Icon,
  Row,
  Text,
  TextLink,
  type IconComponent,
} from '../../components/ui';
import { usePaidAccess } from '../../hooks/billing/usePaidAccess';
import { useAuthSession } from '../../hooks/useAuthSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignIn } from '../../hooks/useSignIn';
import { spacing } from '../../theme';

const ERROR_ICONS: Partial<Record<ApiErrorCode, IconComponent>> = {
  connection: WifiOff,
  subscriptionRequired: Lock,
};

interface Props {
  errorCode: ApiErrorCode;
  onRetry(): void;
  onEdit(): void;
}

/** Says why a question has no reply, and offers the next action. */
export function FailureNotice({
  errorCode,
  onRetry,
  onEdit,
}: Props): ReactElement {
  const { isSignInRequired } = useAuthSession();
  const hasPaidAccess = usePaidAccess();
  const { startSignIn, isSigningIn, errorMessage: signInError } = useSignIn();
  const isOnline = useIsOnline();
  const [wasOffline] = useState(!isOnline);
  // A sign-in that is dropped during the sync fails it with another code.
  const code = isSignInRequired ? 'unauthenticated' : errorCode;
  const isLocked = code === 'subscriptionRequired' && !hasPaidAccess;
  const hasReconnected = code === 'connection' && wasOffline && isOnline;
  const icon = hasReconnected ? undefined : ERROR_ICONS[code];
  const color = isLocked ? 'textSecondary' : 'distressed';
  // `LockedNotice` offers the plans, so that no offer precedes safety advice.
  const message =
    isLocked || hasReconnected
      ? 'Not sent'
      : describeApiError(new ApiError(code, code));

  return (
    <Row gap="xs" justify="flex-end" isWrapping style={styles.notice}>
      <Row gap="xs" role="alert" style={styles.message}>
        <Icon icon={icon ?? CircleAlert} size={14} color={color} />
        <Text variant="caption" color={color}>
          {isSigningIn ? 'Signing in…' : (signInError ?? message)}
        </Text>
      </Row>
      <Row gap="xs">
        {code === 'unauthenticated' && !isSigningIn && (
          <TextLink label="Sign in" color={color} onPress={startSignIn} />
        )}
        {!isLocked && !isSignInRequired && (
          <TextLink label="Retry" color={color} onPress={onRetry} />
        )}
        <TextLink label="Edit" color="textSecondary" onPress={onEdit} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already add vertical space.
  notice: { rowGap: 0, marginVertical: -spacing.sm },
  message: { flexShrink: 1, paddingVertical: spacing.xs },
});

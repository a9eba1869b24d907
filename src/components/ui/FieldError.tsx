import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" role="alert">
      <Icon icon={CircleAlert} size={14} color="distressed" />
      <Text variant="caption" color="distressed">
        {message}
      </Text>
    </Row>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);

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

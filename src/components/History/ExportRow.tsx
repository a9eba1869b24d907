import { formatCount } from '@doorstep/core';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../theme';
import { ListRow } from '../ui';

interface Props {
  dogName: string;
  sessionCount: number;
  isExporting: boolean;
  onPress(): void;
}

export function ExportRow({
  dogName,
  sessionCount,
  isExporting,
  onPress,
}: Props): ReactElement {
  if (sessionCount === 0) {
    return (
      <ListRow
        icon={Download}
        tone="neutral"
        title="Export as CSV"
        titleColor="textSecondary"
        subtitle={`Ready after ${dogName}’s first session`}
      />
    );
  }
  return (
    <ListRow
      icon={Download}
      title="Export as CSV"
      subtitle={`${formatCount(sessionCount, 'session')} with ${dogName}`}
      trailing={isExporting && <ActivityIndicator color={colors.info} />}
      onPress={onPress}
    />
  );
}

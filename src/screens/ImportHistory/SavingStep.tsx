import { formatCount } from '@doorstep/core';
import type { ReactElement } from 'react';
import { Button, EmptyState, ProgressBar, Text } from '../../components/ui';
import { ImportLayout } from './ImportLayout';

const SAVING_TEXT = {
  title: 'Saving your sessions',
  description: 'Please keep Doorstep open for a moment.',
};
const FAILURE_TEXT = {
  title: 'We couldn’t save everything',
  description:
    'Check that this phone has free space, then try again. Nothing will be added twice.',
};

interface Props {
  savedCount: number;
  sessionCount: number;
  hasFailed: boolean;
  onRetry(): void;
}

export function SavingStep({
  savedCount,
  sessionCount,
  hasFailed,
  onRetry,
}: Props): ReactElement {
  return (
    <ImportLayout
      footer={hasFailed && <Button label="Try again" onPress={onRetry} />}
    >
      <EmptyState {...(hasFailed ? FAILURE_TEXT : SAVING_TEXT)}>
        <ProgressBar
          accessibilityLabel="Import progress"
          fraction={savedCount / sessionCount}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {savedCount} of {formatCount(sessionCount, 'session')} saved
        </Text>
      </EmptyState>
    </ImportLayout>
  );
}

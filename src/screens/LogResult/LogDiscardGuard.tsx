import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { DiscardGuard } from '../../components/ui';
import type { LogControl } from './logForm';

interface Props {
  control: LogControl;
  isSaved: boolean;
}

/** Subscribes to `isDirty` here, so that the first answer does not re-render the whole form. */
export function LogDiscardGuard({ control, isSaved }: Props): ReactElement {
  const { isDirty } = useFormState({ control });
  return <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />;
}

import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Sheet, type SheetController } from './Sheet';

interface Props {
  controller: SheetController;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onConfirm(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  controller,
  title,
  description,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  children,
}: Props): ReactElement {
  return (
    <Sheet controller={controller} title={title} description={description}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => controller.close(onConfirm)}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        onPress={() => controller.close()}
      />
    </Sheet>
  );
}

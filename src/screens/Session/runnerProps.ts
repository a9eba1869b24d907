import type { Dog, RunEndReason, Session, SessionRun } from '@doorstep/core';

export interface RunnerProps {
  dog: Dog;
  session: Session;
  run: SessionRun;
  onAdvance(): void;
  onEnd(reason: RunEndReason): void;
  onMarkFirstSign(): void;
  onCancel(): void;
}

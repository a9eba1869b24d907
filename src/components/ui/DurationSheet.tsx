import { useState, type ReactElement } from 'react';
import { ValidationError, type Schema } from 'yup';
import { Button } from './Button';
import { DurationField } from './DurationField';
import { Sheet, type SheetController } from './Sheet';

interface Props {
  controller: SheetController;
  title: string;
  description: string;
  valueSec: number | undefined;
  /** `durationInputSchema` or a refinement of it. */
  schema: Schema<number | undefined>;
  onChange(valueSec: number | undefined): void;
}

function DurationForm({
  controller,
  valueSec,
  schema,
  onChange,
}: Props): ReactElement {
  const [draftSec, setDraftSec] = useState(valueSec);
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitDraft(): void {
    try {
      onChange(schema.validateSync(draftSec));
      controller.close();
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      setErrorMessage(error.message);
    }
  }

  return (
    <>
      <DurationField
        valueSec={draftSec}
        onChange={setDraftSec}
        error={errorMessage}
      />
      <Button label="Done" onPress={submitDraft} />
    </>
  );
}

export function DurationSheet(props: Props): ReactElement {
  return (
    <Sheet
      controller={props.controller}
      title={props.title}
      description={props.description}
    >
      <DurationForm {...props} />
    </Sheet>
  );
}

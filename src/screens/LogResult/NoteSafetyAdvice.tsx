import {
  assessSafety,
  getVetAdvice,
  OWNER_CRISIS_TEXT,
  type Dog,
} from '@doorstep/core';
import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useState, type ReactElement } from 'react';
import { HelplineList } from '../../components/Coach/HelplineList';
import { Button, Sheet, Text, useSheet } from '../../components/ui';
import { VetAdviceSheet } from '../../components/Vet/VetAdviceSheet';

interface Props {
  dog: Dog;
  note: string;
  /** Called on mount when `note` needs no advice. */
  onClose(): void;
}

/** Opens on mount with the advice that a saved note calls for. */
export function NoteSafetyAdvice({
  dog,
  note,
  onClose,
}: Props): ReactElement | null {
  const sheet = useSheet();
  const [safety] = useState(() => assessSafety(note, dog.name));
  const vetAdvice = getVetAdvice(safety, dog.name);
  const hasAdvice = safety.isOwnerInCrisis || vetAdvice !== undefined;

  useEffect(() => {
    if (hasAdvice) {
      sheet.open();
    } else {
      onClose();
    }
  }, [hasAdvice, onClose, sheet]);

  if (safety.isOwnerInCrisis) {
    return (
      <Sheet
        controller={sheet}
        icon={Heart}
        title="Please reach out to someone"
        description={OWNER_CRISIS_TEXT}
        onDismiss={onClose}
      >
        <HelplineList />
        {vetAdvice && <Text color="textSecondary">{vetAdvice.reason}</Text>}
        <Button label="I understand" onPress={() => sheet.close()} />
      </Sheet>
    );
  }
  return vetAdvice ? (
    <VetAdviceSheet
      controller={sheet}
      dogName={dog.name}
      summaryParams={{ dogId: dog.id }}
      onClose={onClose}
      {...vetAdvice}
    />
  ) : null;
}

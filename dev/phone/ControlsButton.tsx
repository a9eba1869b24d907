import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  Column,
  IconTile,
  Row,
  Sheet,
  Text,
  Touchable,
  useSheet,
} from '../../src/components/ui';
import { sizes } from '../../src/theme';
import {
  groupControls,
  type ChoiceControl,
  type ControlRegistry,
  type DevControl,
} from '../controls/controlRegistry';

function ChoiceField({ choice }: { choice: ChoiceControl }): ReactElement {
  const [selectedOption, setSelectedOption] = useState(choice.getValue);

  function selectOption(option: string): void {
    choice.setValue(option);
    setSelectedOption(option);
  }

  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary">
        {choice.label}
      </Text>
      <Row role="radiogroup" aria-label={choice.label} isWrapping>
        {choice.options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === selectedOption}
            onPress={() => selectOption(option)}
          />
        ))}
      </Row>
    </Column>
  );
}

/** An overlay button that opens the controls that the preview shows beside its frame. */
export function ControlsButton({
  registry,
}: {
  registry: ControlRegistry;
}): ReactElement {
  const sheet = useSheet();

  function renderControl(control: DevControl): ReactElement {
    return 'options' in control ? (
      <ChoiceField key={control.id} choice={control} />
    ) : (
      <Button
        key={control.id}
        label={control.label}
        variant="secondary"
        size="small"
        onPress={() => sheet.close(control.runAction)}
      />
    );
  }

  return (
    <>
      <Touchable
        accessibilityLabel="Development controls"
        onPress={sheet.open}
        style={styles.button}
      >
        <IconTile icon={Wrench} tone="mild" size={28} isRound />
      </Touchable>
      <Sheet controller={sheet} title="Development controls">
        {Array.from(groupControls(registry), ([group, controls]) => (
          <Column key={group} gap="sm">
            <Text role="heading" variant="cardTitle">
              {group}
            </Text>
            {controls.map(renderControl)}
          </Column>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: '20%',
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

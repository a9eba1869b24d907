import type { KeyValueStore } from '../../src/services/device';

interface ControlBase {
  id: string;
  group: string;
  label: string;
}

export interface ActionControl extends ControlBase {
  runAction(): void | Promise<void>;
}

export interface ChoiceControl<
  Value extends string = string,
> extends ControlBase {
  /** The first option is the default. */
  options: readonly [Value, ...Value[]];
  getValue(): Value;
  setValue(value: Value): void;
}

export type DevControl = ActionControl | ChoiceControl;

type ChoiceDefinition<Value extends string> = Omit<
  ChoiceControl<Value>,
  'getValue' | 'setValue'
> & {
  onChange?(value: Value): void;
};

/** Fakes register their controls here; the control panels and the end-to-end tests operate them. */
export interface ControlRegistry {
  controls: Map<string, DevControl>;
  addAction(action: ActionControl): void;
  /** The chosen value persists across reloads. */
  addChoice<const Value extends string>(
    definition: ChoiceDefinition<Value>,
  ): ChoiceControl<Value>;
}

export function createControlRegistry(
  keyValueStore: KeyValueStore,
): ControlRegistry {
  const controls = new Map<string, DevControl>();

  function addChoice<Value extends string>({
    onChange,
    ...definition
  }: ChoiceDefinition<Value>): ChoiceControl<Value> {
    const key = `dev/${definition.id}`;
    const choice: ChoiceControl<Value> = {
      ...definition,
      getValue: () =>
        definition.options.find(
          option => option === keyValueStore.getString(key),
        ) ?? definition.options[0],
      setValue(value) {
        keyValueStore.set(key, value);
        onChange?.(value);
      },
    };
    controls.set(choice.id, choice);
    return choice;
  }

  return {
    controls,
    addChoice,
    addAction: action => controls.set(action.id, action),
  };
}

export function groupControls({
  controls,
}: ControlRegistry): Map<string, DevControl[]> {
  const groups = new Map<string, DevControl[]>([['Time', []]]);
  controls.forEach(control =>
    groups.set(control.group, [...(groups.get(control.group) ?? []), control]),
  );
  return groups;
}

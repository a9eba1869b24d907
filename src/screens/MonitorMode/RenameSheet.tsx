import { MAX_DEVICE_NAME_LENGTH } from '@doorstep/core';
import { yupResolver } from '../../vendor/yupResolver';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { object } from 'yup';
import {
  Button,
  Sheet,
  TextField,
  type SheetController,
} from '../../components/ui';
import { deviceNameSchema } from '../../monitor/device/monitorSettings';

const formSchema = object({ deviceName: deviceNameSchema });

interface Props {
  controller: SheetController;
  deviceName: string;
  onRename(deviceName: string): void;
}

export function RenameSheet({
  controller,
  deviceName,
  onRename,
}: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(formSchema),
    values: { deviceName },
  });
  const { field, fieldState } = useController({ control, name: 'deviceName' });
  const saveName = handleSubmit(values => {
    onRename(values.deviceName);
    controller.close();
  });

  return (
    <Sheet
      controller={controller}
      title="Name this monitor"
      description="You’ll see this name on your main phone."
    >
      <TextField
        label="Monitor name"
        placeholder="Hallway phone"
        value={field.value}
        onChangeText={field.onChange}
        lengthLimit={MAX_DEVICE_NAME_LENGTH}
        error={fieldState.error?.message}
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <Button label="Save name" onPress={saveName} />
    </Sheet>
  );
}

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidPickerDialog } from './AndroidPickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildDialog(props = {}) {
  return (
    <AndroidPickerDialog
      mode="time"
      title="Reminder time"
      initialValue={new Date(2027, 0, 8, 9)}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidPickerDialog', () => {
  it('opens once, however often its parent renders', () => {
    render(buildDialog());
    screen.rerender(buildDialog());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('passes the selection to the latest onConfirm', () => {
    const onConfirm = jest.fn();
    const selection = new Date(2027, 0, 8, 18, 30);
    render(buildDialog());
    screen.rerender(buildDialog({ onConfirm }));

    getDialogOptions().onValueChange({}, selection);

    expect(onConfirm).toHaveBeenCalledWith(selection);
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', eventName => {
    const onCancel = jest.fn();
    render(buildDialog({ onCancel }));
    getDialogOptions()[eventName]();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(buildDialog());
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

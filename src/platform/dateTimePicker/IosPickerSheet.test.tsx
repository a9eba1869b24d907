import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { IosPickerSheet } from './IosPickerSheet';

const INITIAL_VALUE = new Date(2027, 0, 8, 9);

function renderSheet() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <IosPickerSheet
      mode="time"
      title="Reminder time"
      initialValue={INITIAL_VALUE}
      {...callbacks}
    />,
  );
  return callbacks;
}

function closeSheet(buttonName) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  screen.UNSAFE_getByType(Modal).props.onDismiss();
}

describe('IosPickerSheet', () => {
  it('confirms the initial value when no wheel has moved', () => {
    const { onConfirm } = renderSheet();
    closeSheet('Done');
    expect(onConfirm).toHaveBeenCalledWith(INITIAL_VALUE);
  });

  it('confirms the value that the wheels show', () => {
    const { onConfirm } = renderSheet();
    const selection = new Date(2027, 0, 8, 18, 30);

    fireEvent(screen.getByTestId('system-picker'), 'change', {
      nativeEvent: { timestamp: selection.getTime() },
    });
    closeSheet('Done');

    expect(onConfirm).toHaveBeenCalledWith(selection);
  });

  it('calls only onCancel after Cancel', () => {
    const { onConfirm, onCancel } = renderSheet();
    closeSheet('Cancel');
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('reports nothing until the modal has closed', () => {
    const { onConfirm } = renderSheet();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

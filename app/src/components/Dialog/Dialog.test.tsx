import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import '../../global/i18n';
import { Dialog } from './Dialog';

async function renderDialog(isLoading: boolean) {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const onConfirm = jest.fn();
  const onDismiss = jest.fn();
  render(
    <Dialog
      isVisible
      title="Удалить карту?"
      action={{ label: 'Удалить', isLoading, onPress: onConfirm }}
      onDismiss={onDismiss}
    />,
    { wrapper: PaperProvider },
  );
  await screen.findByText('Удалить карту?');
  const pressBackButton = () =>
    addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
  return { onConfirm, onDismiss, pressBackButton };
}

it('is dismissed by the cancel button, the scrim and the back button', async () => {
  const { onConfirm, onDismiss, pressBackButton } = await renderDialog(false);
  fireEvent.press(screen.getByRole('button', { name: 'Отмена' }));
  fireEvent.press(screen.getByRole('button', { name: 'Закрыть' }));
  expect(pressBackButton()).toBe(true);
  expect(onDismiss).toHaveBeenCalledTimes(3);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('is neither dismissed nor confirmed again while its action is loading', async () => {
  const { onDismiss, pressBackButton } = await renderDialog(true);
  expect(screen.getByRole('button', { name: 'Удалить' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Закрыть' }));
  expect(pressBackButton()).toBe(true);
  expect(onDismiss).not.toHaveBeenCalled();
});

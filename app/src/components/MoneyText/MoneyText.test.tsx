import { expect, it } from '@jest/globals';
import { toKopecks } from '@poluchka/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { HiddenAmountsContext } from '../../global/i18n/HiddenAmountsContext';
import { MoneyText } from './MoneyText';

const LARGE_AMOUNT = toKopecks(1_234_567_89);

const getTextStyle = () => StyleSheet.flatten(screen.getByText(/₽/).props.style);

function reportLineCount(lineCount: number) {
  const layout = { height: lineCount * getTextStyle().lineHeight };
  fireEvent(screen.getByText(/₽/), 'layout', { nativeEvent: { layout } });
}

it('shrinks only while the amount wraps, and restores the size for a shorter amount', () => {
  render(<MoneyText amount={LARGE_AMOUNT} variant="display" />);
  const initialFontSize = getTextStyle().fontSize;

  reportLineCount(2);
  const reducedFontSize = getTextStyle().fontSize;
  expect(reducedFontSize).toBeLessThan(initialFontSize);
  reportLineCount(1);
  expect(getTextStyle().fontSize).toBe(reducedFontSize);

  screen.rerender(<MoneyText amount={toKopecks(500_00)} variant="display" />);
  expect(getTextStyle().fontSize).toBe(initialFontSize);
});

it('hides the amount from the text and from screen readers', () => {
  render(
    <HiddenAmountsContext value>
      <MoneyText amount={LARGE_AMOUNT} />
    </HiddenAmountsContext>,
  );
  expect(screen.getByLabelText('Сумма скрыта')).toHaveTextContent('•••• ₽');
});

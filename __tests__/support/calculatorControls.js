import { fireEvent, screen } from '@testing-library/react-native';
import { getCalculator } from '../../src/content/calculators';
import { flushPromises, pressTestId } from './renderApp';

export function searchCalculators(query) {
  fireEvent.changeText(screen.getByTestId('calculator-search-input'), query);
}

/** Starts from the Calculators list. */
export async function openCalculator(calculatorId) {
  searchCalculators(getCalculator(calculatorId).name);
  await pressTestId(`calculator-row-${calculatorId}`);
}

export function getField(key) {
  return screen.getByTestId(`calculator-input-${key}`);
}

export function getResult() {
  return screen.getByTestId('calculator-result');
}

/** `texts` maps input keys to the text to type. */
export async function enterValues(texts) {
  Object.entries(texts).forEach(([key, text]) =>
    fireEvent.changeText(getField(key), text),
  );
  await flushPromises();
}

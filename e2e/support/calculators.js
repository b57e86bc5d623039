import { getCalculator } from '../../src/content/calculators';

/** Opens the Calculators list, from a tab's root or a detail, and types `query`. */
export async function searchCalculators(page, query) {
  const backButton = page.getByTestId('header-back');
  if (await backButton.isVisible()) {
    await backButton.tap();
  }
  await page.getByTestId('tab-calculators').tap();
  await page.getByTestId('calculator-search-input').fill(query);
}

export async function openCalculator(page, calculatorId) {
  await searchCalculators(page, getCalculator(calculatorId).name);
  await page.getByTestId(`calculator-row-${calculatorId}`).tap();
}

/** `texts` maps input keys to the text to type. */
export async function enterValues(page, texts) {
  for (const [key, text] of Object.entries(texts)) {
    await page.getByTestId(`calculator-input-${key}`).fill(text);
  }
}

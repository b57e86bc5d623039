import { createStoredFavourites } from '../../../dev/fixtures/storedFavourites';
import {
  enterValues,
  openCalculator,
  searchCalculators,
} from '../../../e2e/support/calculators';

const CONTINUITY_VALUES = { lvotDiameter: '2.0', lvotVti: '20', avVti: '80' };

const FAVOURITES = createStoredFavourites(
  ['calculator', 'aortic-valve-area-vti'],
  ['reference', 'tapse'],
);

function createDetailScene(name, calculatorId, values, performSteps) {
  return {
    name: `calculators-${name}`,
    async prepare(page) {
      await openCalculator(page, calculatorId);
      await enterValues(page, values);
      await performSteps?.(page);
    },
  };
}

const openCalculatorList = page => page.getByTestId('tab-calculators').tap();

const scrollTo = locator =>
  locator.evaluate(element => element.scrollIntoView());

export const CALCULATOR_SCENES = [
  { name: 'calculators-list', prepare: openCalculatorList },
  {
    name: 'calculators-favourites',
    storage: { favourites: FAVOURITES },
    prepare: openCalculatorList,
  },
  {
    name: 'calculators-search',
    prepare: page => searchCalculators(page, 'pisa'),
  },
  {
    name: 'calculators-no-matches',
    prepare: page => searchCalculators(page, 'kidney'),
  },
  {
    name: 'calculators-found-in-references',
    prepare: page => searchCalculators(page, 'vena contracta'),
  },
  {
    name: 'calculators-no-matches-in-category',
    async prepare(page) {
      await searchCalculators(page, 'pisa');
      await page.getByTestId('calculator-group-chamber-size').tap();
    },
  },
  createDetailScene(
    'long-name',
    'mean-pulmonary-pressure-acceleration-time',
    {},
  ),
  createDetailScene('calculate-it', 'rv-systolic-pressure-tr', {}),
  createDetailScene('result', 'aortic-valve-area-vti', CONTINUITY_VALUES),
  createDetailScene(
    'formula',
    'aortic-valve-area-vti',
    CONTINUITY_VALUES,
    page => scrollTo(page.getByText('Formula', { exact: true })),
  ),
  createDetailScene('sources', 'aortic-valve-area-vti', {}, page =>
    scrollTo(page.getByText('Related references')),
  ),
  createDetailScene('errors', 'body-surface-area', {
    height: '1.8',
    weight: '93,500',
  }),
  createDetailScene('not-computable', 'lv-ejection-fraction', {
    endDiastolicVolume: '80',
    endSystolicVolume: '120',
  }),
  createDetailScene(
    'bands-by-sex',
    'lv-ejection-fraction',
    { endDiastolicVolume: '120', endSystolicVolume: '66' },
    async page => {
      await page.getByTestId('band-set-1').tap();
      await scrollTo(page.getByText('Ranges', { exact: true }));
    },
  ),
  createDetailScene('strain', 'gls-relative-change', {
    baselineStrain: '-21',
    followUpStrain: '-17',
  }),
  createDetailScene(
    'shared-values',
    'aortic-valve-area-vti',
    CONTINUITY_VALUES,
    page => openCalculator(page, 'cardiac-index'),
  ),
];

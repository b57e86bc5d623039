import {
  CALCULATOR_CATEGORIES,
  calculators,
  getCalculator,
  getCalculatorSearchFields,
} from '../../content/calculators';
import {
  getReference,
  getReferenceSearchFields,
  REFERENCE_GROUPS,
} from '../../content/references';
import { createSearchIndex } from '../../search/search';
import { memoize } from '../../utils/memoize';

/** What the two tabs differ in, keyed by item type. A group is `{ id, title, items }`. */
export const CATALOGUES = {
  calculator: {
    title: 'Calculators',
    groups: CALCULATOR_CATEGORIES.map(({ id, title }) => ({
      id,
      title,
      items: calculators.filter(calculator => calculator.category === id),
    })),
    getItem: getCalculator,
    getSearchFields: getCalculatorSearchFields,
    routeName: 'CalculatorDetail',
    paramName: 'calculatorId',
    otherItemType: 'reference',
  },
  reference: {
    title: 'References',
    groups: REFERENCE_GROUPS,
    getItem: getReference,
    getSearchFields: getReferenceSearchFields,
    routeName: 'ReferenceDetail',
    paramName: 'referenceId',
    otherItemType: 'calculator',
  },
};

/** Returns the search index of every item of `itemType`. */
export const getSearchIndex = memoize(itemType => {
  const { groups, getSearchFields } = CATALOGUES[itemType];
  return createSearchIndex(
    groups.flatMap(group => group.items),
    getSearchFields,
  );
});

import { createStoredFavourites } from '../../../dev/fixtures/storedFavourites';
import { RETURNING_USER_PREFS } from '../../../dev/fixtures/storedPreferences';

const FAVOURITES = createStoredFavourites(
  ['reference', 'tapse'],
  ['calculator', 'aortic-valve-area-vti'],
);

function openList(page) {
  return page.getByTestId('tab-references').click();
}

async function searchList(page, query) {
  await openList(page);
  await page.getByTestId('reference-search-input').fill(query);
}

/** `name` is a suffix of the scene name; `query` must list `referenceId`. */
function createDetailScene({
  name,
  referenceId,
  query,
  storage,
  scrollTestId,
}) {
  return {
    name: `references-${name}`,
    storage,
    async prepare(page) {
      await searchList(page, query);
      await page.getByTestId(`reference-row-${referenceId}`).click();
      await page
        .getByTestId(scrollTestId ?? 'reference-detail')
        .scrollIntoViewIfNeeded();
    },
  };
}

const DETAIL_SCENES = [
  {
    name: 'range-by-sex',
    referenceId: 'lv-end-diastolic-diameter',
    query: 'LVIDd',
  },
  { name: 'range-by-age', referenceId: 'mitral-e-velocity', query: 'mitral E' },
  { name: 'threshold', referenceId: 'abdominal-aorta-diameter', query: 'AAA' },
  {
    name: 'strain',
    referenceId: 'lv-global-longitudinal-strain',
    query: 'GLS',
  },
  {
    name: 'alternative-units',
    referenceId: 'lv-septal-thickness',
    query: 'IVSd',
    storage: { prefs: { ...RETURNING_USER_PREFS, unitSystem: 'alternative' } },
  },
  {
    name: 'sources',
    referenceId: 'tapse',
    query: 'TAPSE',
    scrollTestId: 'source-link-ase-2025-right-heart',
  },
  { name: 'severity-stenosis', referenceId: 'aortic-stenosis', query: 'AS' },
  {
    name: 'severity-regurgitation',
    referenceId: 'mitral-regurgitation',
    query: 'MR',
  },
  {
    name: 'long-name',
    referenceId: 'rv-performance-index-tissue',
    query: 'RIMP',
  },
  { name: 'signs', referenceId: 'tamponade-signs', query: 'tamponade' },
  { name: 'steps', referenceId: 'diastolic-grading', query: 'diastolic' },
  { name: 'segments', referenceId: 'lv-segments', query: 'segments' },
];

export const REFERENCE_SCENES = [
  { name: 'references-list', prepare: openList },
  {
    name: 'references-favourites',
    storage: { favourites: FAVOURITES },
    prepare: openList,
  },
  { name: 'references-search', prepare: page => searchList(page, 'e/e') },
  { name: 'references-no-matches', prepare: page => searchList(page, 'zzz') },
  {
    name: 'references-found-in-calculators',
    prepare: page => searchList(page, 'Qp/Qs'),
  },
  { name: 'references-age-rows', prepare: page => searchList(page, "e'") },
  ...DETAIL_SCENES.map(createDetailScene),
];

import { getCursorSite } from '../../../src/content/cases/cursorPlacement';
import { getMediaAsset } from '../../../src/content/media';
import {
  chooseReferenceMedia,
  listRealScans,
} from '../../../src/screens/ProbeLab/compare/chooseReferenceMedia';
import { MODE_REFERENCES } from '../../../src/screens/ProbeLab/compare/modeReferences';

const BUNDLED_IDS = [
  'cw_aortic_stenosis',
  'psax_aortic_valve_stenosis',
  'plax_normal',
];
const clinicalMedia = Object.fromEntries(
  BUNDLED_IDS.map(id => [getMediaAsset(id).file, id]),
);
const STENOSIS_CW = {
  caseId: 'severe-aortic-stenosis',
  viewId: 'apical-5-chamber',
  mode: 'cw',
  siteId: 'aortic-valve',
  clinicalMedia,
};

test('every mode reference is a known asset, in a view that shows its site', () => {
  for (const { mediaId, siteId, viewId } of MODE_REFERENCES) {
    expect(getMediaAsset(mediaId)?.id).toBe(mediaId);
    expect(getCursorSite(siteId).viewIds).toContain(viewId);
  }
});

test('CW in aortic stenosis is compared with the real trace', () => {
  expect(chooseReferenceMedia(STENOSIS_CW)).toEqual({
    mediaId: 'cw_aortic_stenosis',
    showsOtherHeart: false,
  });
});

test('without the real trace it is compared with a normal one', () => {
  expect(chooseReferenceMedia({ ...STENOSIS_CW, clinicalMedia: {} })).toEqual({
    mediaId: 'cw-aortic-normal',
    showsOtherHeart: true,
  });
});

test('a site without a reference is compared with the view in 2D', () => {
  expect(
    chooseReferenceMedia({
      caseId: 'normal',
      viewId: 'plax',
      mode: 'pw',
      siteId: null,
      clinicalMedia,
    }).mediaId,
  ).toBe('plax_normal');
});

test('a hidden case gets the same reference whether it is normal or not', () => {
  const hiddenScan = { ...STENOSIS_CW, isCaseHidden: true };
  const expected = { mediaId: 'cw-aortic-normal', showsOtherHeart: true };
  expect(chooseReferenceMedia(hiddenScan)).toEqual(expected);
  expect(chooseReferenceMedia({ ...hiddenScan, caseId: 'normal' })).toEqual(
    expected,
  );
});

test('a case lists only the real scans that are bundled', () => {
  const listMediaIds = caseId =>
    listRealScans(caseId, clinicalMedia).map(({ mediaId }) => mediaId);
  expect(listMediaIds('severe-aortic-stenosis')).toEqual([
    'psax_aortic_valve_stenosis',
    'cw_aortic_stenosis',
  ]);
  expect(listMediaIds('mitral-stenosis')).toEqual([]);
});

import { CASES } from '../../../src/content/cases';
import { listCursorSites } from '../../../src/content/cases/cursorPlacement';
import { getMediaAsset } from '../../../src/content/media';
import { getView } from '../../../src/content/views';
import { CASE_PARAMETERS } from '../../../src/simulator/anatomy/caseParameters';

const CASE_IDS = CASES.map(({ id }) => id);

describe('the case list', () => {
  test('has the 13 hearts of the anatomy, the normal one first', () => {
    expect(CASE_IDS).toHaveLength(13);
    expect(CASE_IDS[0]).toBe('normal');
    expect([...CASE_IDS].sort()).toEqual(Object.keys(CASE_PARAMETERS).sort());
  });

  test.each(CASES)(
    '$id has findings in views and modes that can show them',
    ({ id, findings }) => {
      for (const { viewId, mode } of findings) {
        expect(getView(viewId)).toBeDefined();
        expect(
          mode === '2d' || listCursorSites(id, viewId, mode).length > 0,
        ).toBe(true);
      }
    },
  );

  test('names only clinical media of the stated view', () => {
    const clips = CASES.flatMap(({ clipIds }) => Object.entries(clipIds));
    expect(clips.map(([, mediaId]) => getMediaAsset(mediaId)?.viewId)).toEqual(
      clips.map(([viewId]) => viewId),
    );
  });

  test('no history gives away the diagnosis', () => {
    const diagnosisPattern =
      /stenosis|regurgitation|myopathy|hypertensi|infarct|effusion|aneurysm/i;
    expect(
      CASES.filter(({ presentation }) => diagnosisPattern.test(presentation)),
    ).toEqual([]);
  });
});

import { CASES } from '../../../src/content/cases';
import { getViewTarget } from '../../../src/content/views';
import { createLabSession } from '../../../src/screens/ProbeLab/session/createLabSession';
import { selectMatchScore } from '../../../src/screens/ProbeLab/session/labSelectors';
import {
  changeCase,
  showFinding,
  startUnknownCase,
} from '../../../src/screens/ProbeLab/tools/cases/caseActions';
import { maskDiagnosis } from '../../../src/screens/ProbeLab/tools/cases/maskDiagnosis';
import { listSites } from '../../../src/screens/ProbeLab/tools/modes/modeActions';
import { getStructureIndex } from '../../../src/simulator/anatomy/structures';
import { createSessionAtView } from './createSessionAtView';

const DCM = 'dilated-cardiomyopathy';

describe('changeCase', () => {
  test('clears measurements, unfreezes and shows progress', () => {
    const session = createLabSession({
      status: 'ready',
      frozenTimeSeconds: 1,
      callipers: [{ id: 1 }],
    });
    changeCase(session, DCM);
    expect(session.getState()).toMatchObject({
      status: 'loading',
      frozenTimeSeconds: null,
      callipers: [],
    });
  });

  test('choosing the current case again keeps the image and its measurements', () => {
    const session = createLabSession({
      status: 'ready',
      callipers: [{ id: 1 }],
    });
    changeCase(session, 'normal');
    expect(session.getState()).toMatchObject({
      status: 'ready',
      callipers: [{ id: 1 }],
    });
  });

  test('a probe on the view moves to the new case’s target', () => {
    const session = createSessionAtView('apical-4-chamber');
    changeCase(session, DCM);
    expect(session.getState().pose).toBe(
      getViewTarget('apical-4-chamber', DCM).pose,
    );
  });

  test('a probe that has not found the view stays where it is', () => {
    const session = createLabSession();
    const { pose } = session.getState();
    changeCase(session, DCM);
    expect(session.getState().pose).toBe(pose);
  });

  test('a failed scanner keeps its error', () => {
    const session = createLabSession({ status: 'error' });
    changeCase(session, DCM);
    expect(session.getState().status).toBe('error');
  });
});

test('an unknown case can be any of the 12 others', () => {
  const caseIds = Array.from({ length: 12 }, (_, index) => {
    const session = createLabSession({ caseId: DCM });
    startUnknownCase(session, (index + 0.5) / 12);
    return session.getState().caseId;
  });
  expect(new Set([...caseIds, DCM]).size).toBe(13);
});

test('a masked label map calls an effusion pericardium', () => {
  const createIndices = ids => Uint8Array.from(ids, getStructureIndex);
  const { structureIndices } = maskDiagnosis({
    structureIndices: createIndices(['liver', 'pericardial-effusion']),
  });
  expect(structureIndices).toEqual(createIndices(['liver', 'pericardium']));
});

test.each(CASES)(
  'every finding of $id leads to its view, its mode and a site of that view',
  ({ id, findings }) => {
    const session = createLabSession({ caseId: id });
    for (const finding of findings) {
      showFinding(session, finding);
      const state = session.getState();
      expect(state).toMatchObject({
        viewId: finding.viewId,
        mode: finding.mode,
      });
      expect(selectMatchScore(state)).toBe(100);
      const siteIds =
        finding.mode === '2d' ? [null] : listSites(state).map(site => site.id);
      expect(siteIds).toContain(state.siteId);
    }
  },
);

import { createLabSession } from '../../../src/screens/ProbeLab/session/createLabSession';
import { changeView } from '../../../src/screens/ProbeLab/session/labActions';
import { selectMatchScore } from '../../../src/screens/ProbeLab/session/labSelectors';
import {
  changeMode,
  listSites,
  moveToSite,
} from '../../../src/screens/ProbeLab/tools/modes/modeActions';
import { createSessionAtView } from './createSessionAtView';

const A4C = 'apical-4-chamber';

describe('changeMode', () => {
  test('PW opens on mitral inflow in A4C, with the baseline shifted down', () => {
    const session = createSessionAtView(A4C);
    changeMode(session, 'pw');
    const { siteId, baselineShifts } = session.getState();
    expect(siteId).toBe('mitral-inflow');
    expect(baselineShifts.pw).toBeLessThan(0);
  });

  test('CW keeps to the valve that the colour box was on', () => {
    const session = createSessionAtView(A4C);
    changeMode(session, 'colour');
    moveToSite(session, 'tricuspid-colour');
    changeMode(session, 'cw');
    expect(session.getState().siteId).toBe('tricuspid-regurgitation');
  });

  test('in a lesson task the cursor stays where the learner left it', () => {
    const session = createSessionAtView(A4C, {
      activity: 'measurementTask',
      cursorAngleDeg: -20,
      gateDepthMm: 40,
    });
    changeMode(session, 'pw');
    expect(session.getState()).toMatchObject({
      mode: 'pw',
      cursorAngleDeg: -20,
      gateDepthMm: 40,
    });
  });

  test('a view without a site opens with a central cursor', () => {
    const session = createSessionAtView('psax-apical', { cursorAngleDeg: 30 });
    changeMode(session, 'tdi');
    expect(session.getState()).toMatchObject({
      mode: 'tdi',
      cursorAngleDeg: 0,
      siteId: null,
    });
  });

  test('unfreezes the image', () => {
    const session = createSessionAtView(A4C, { frozenTimeSeconds: 2, zoom: 2 });
    changeMode(session, 'm-mode');
    expect(session.getState()).toMatchObject({
      frozenTimeSeconds: null,
      zoom: 1,
    });
  });

  test('never moves the probe', () => {
    const session = createLabSession();
    const { pose } = session.getState();
    changeMode(session, 'm-mode');
    expect(session.getState().pose).toBe(pose);
  });
});

test('going to a site brings an off-target probe to the view', () => {
  const session = createLabSession({ mode: 'm-mode' });
  moveToSite(session, 'mitral-m-mode');
  expect(selectMatchScore(session.getState())).toBe(100);
});

describe('changeView', () => {
  test('takes a strip mode back to 2D', () => {
    const session = createSessionAtView(A4C, { mode: 'cw' });
    changeView(session, 'plax');
    expect(session.getState().mode).toBe('2d');
  });

  test('keeps colour on, and moves the box to the new view’s site', () => {
    const session = createSessionAtView(A4C, { mode: 'colour' });
    changeView(session, 'suprasternal');
    expect(session.getState()).toMatchObject({
      mode: 'colour',
      siteId: 'arch-colour',
    });
  });
});

test('a regurgitation has a named site only once the case is revealed', () => {
  const state = { caseId: 'mitral-regurgitation', viewId: A4C, mode: 'cw' };
  const listNames = isCaseHidden =>
    listSites({ ...state, isCaseHidden }).map(({ name }) => name);
  expect(listNames(false)).toContain('Mitral regurgitation');
  expect(listNames(true)).not.toContain('Mitral regurgitation');
});

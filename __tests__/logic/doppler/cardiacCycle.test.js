import { CASES, getCaseCycle } from '../../../src/content/cases';
import {
  SNIFF_DURATION_SECONDS,
  SNIFF_PEAK_SECONDS,
  getInspiration,
  getSniff,
} from '../../../src/simulator/physiology/breathing';
import {
  createCardiacCycle,
  getCardiacPhase,
  getEcgValue,
  getPreviousTimeAtPhase,
} from '../../../src/simulator/physiology/cardiacCycle';
import { getMotionState } from '../../../src/simulator/physiology/motionState';

const listTimesMs = (startMs, endMs) =>
  Array.from(
    { length: Math.floor((endMs - startMs) / 2) },
    (_, index) => startMs + 2 * index,
  );

const findPeakTimeMs = (getValue, startMs, endMs) =>
  listTimesMs(startMs, endMs).reduce((best, timeMs) =>
    getValue(timeMs) > getValue(best) ? timeMs : best,
  );

describe('the clock at 75 bpm', () => {
  const cycle = createCardiacCycle({ heartRateBpm: 75 });

  test.each([
    [0, 0],
    [0.2, 0.25],
    [2, 0.5],
    [-0.2, 0.75],
  ])('%p s is phase %p', (timeSeconds, phase) => {
    expect(getCardiacPhase(cycle, timeSeconds)).toBeCloseTo(phase, 9);
  });

  test('steps back to the previous beat for a phase that has not come yet', () => {
    expect(getPreviousTimeAtPhase(cycle, 0.75, 2)).toBeCloseTo(1.4, 9);
  });
});

describe.each(CASES.map(({ id }) => id))('the heartbeat of %s', caseId => {
  const cycle = getCaseCycle(caseId);
  const { cycleEnd, outflowClosure } = cycle.eventTimesMs;
  const getMotion = timeMs => getMotionState(cycle, timeMs / 1000);
  const getEcg = timeMs => getEcgValue(cycle, timeMs / cycleEnd);
  const motions = listTimesMs(0, cycleEnd).map(getMotion);

  test('keeps every motion value between 0 and 1, to one step of a byte', () => {
    const values = motions.flatMap(Object.values);
    expect(Math.min(...values)).toBeGreaterThan(-0.5 / 255);
    expect(Math.max(...values)).toBeLessThan(1 + 0.5 / 255);
  });

  test('is relaxed at end-diastole and fully contracted at end-systole', () => {
    expect(getMotion(0).contraction).toBeCloseTo(0, 2);
    expect(
      getMotion(cycle.namedPhases.endSystole * cycleEnd).contraction,
    ).toBeCloseTo(1, 2);
  });

  test('never has the mitral and aortic valves open together', () => {
    expect(
      motions.filter(
        motion => motion.mitralOpening > 0 && motion.aorticOpening > 0,
      ),
    ).toEqual([]);
  });

  test('has both valves shut on the R wave', () => {
    expect(getMotion(findPeakTimeMs(getEcg, 0, cycleEnd))).toMatchObject({
      mitralOpening: 0,
      aorticOpening: 0,
    });
  });

  test('has the aortic valve open at the peak of the T wave', () => {
    expect(
      getMotion(findPeakTimeMs(getEcg, 120, outflowClosure)).aorticOpening,
    ).toBeGreaterThan(0.8);
  });

  test('has the mitral valve open just after the P wave', () => {
    const pWaveMs = findPeakTimeMs(getEcg, cycleEnd - 250, cycleEnd - 20);
    expect(getMotion(pWaveMs + 50).mitralOpening).toBeGreaterThan(0.6);
  });
});

describe('breathing', () => {
  test('starts at end-expiration and reaches full inspiration within 3 s', () => {
    expect(getInspiration(0)).toBe(0);
    expect(getInspiration(2.7)).toBeCloseTo(1, 6);
  });

  test('a sniff rises to full strength and then ends', () => {
    const strengths = [
      -1,
      SNIFF_PEAK_SECONDS,
      SNIFF_DURATION_SECONDS + 0.1,
    ].map(elapsedSeconds => getSniff(10 + elapsedSeconds, 10));
    expect(strengths).toEqual([0, 1, 0]);
  });
});

import { CASES, getCase, getCaseCycle } from '../../../src/content/cases';
import { getCaseFlow } from '../../../src/content/cases/caseFlow';
import { getGroundTruth } from '../../../src/simulator/anatomy/groundTruth';
import { createHaemodynamics } from '../../../src/simulator/physiology/haemodynamics';

/** Integrates a flow independently of the model: m/s × 100 × cm² × s = mL. */
function integrateVolumeMl(flow, { periodSeconds }) {
  const velocities = Array.from(flow?.velocityCurve ?? []);
  return velocities.reduce(
    (sum, velocityMps) =>
      sum +
      (100 * velocityMps * flow.areaCm2 * periodSeconds) / velocities.length,
    0,
  );
}

function getPeakTimeFraction({ velocityCurve }, { eventTimesMs }) {
  const { outflowOpening, outflowClosure, cycleEnd } = eventTimesMs;
  const peakMs =
    (velocityCurve.indexOf(Math.max(...velocityCurve)) / velocityCurve.length) *
    cycleEnd;
  return (peakMs - outflowOpening) / (outflowClosure - outflowOpening);
}

describe.each(CASES.map(({ id }) => id))('continuity in %s', caseId => {
  const { flows, cycle, groundTruth } = getCaseFlow(caseId);
  const { lvEdvMl, lvEsvMl } = getGroundTruth(caseId);
  const getVolumeMl = flowId => integrateVolumeMl(flows[flowId], cycle);

  test('what leaves the LV is the anatomy’s stroke volume', () => {
    expect(
      getVolumeMl('lvot') + getVolumeMl('mitralRegurgitation'),
    ).toBeCloseTo(lvEdvMl - lvEsvMl, 1);
  });

  test('what enters the LV is the same volume', () => {
    expect(
      getVolumeMl('mitralInflow') + getVolumeMl('aorticRegurgitation'),
    ).toBeCloseTo(lvEdvMl - lvEsvMl, 1);
  });

  test('the same net volume passes every part of the circulation', () => {
    const forwardMl =
      getVolumeMl('aorticValve') - getVolumeMl('aorticRegurgitation');
    for (const flowId of [
      'aorta',
      'abdominalAorta',
      'systemicVeins',
      'rvOutflow',
      'pulmonaryVeins',
    ]) {
      expect(getVolumeMl(flowId)).toBeCloseTo(forwardMl, 1);
    }
    expect(
      getVolumeMl('tricuspidInflow') - getVolumeMl('tricuspidRegurgitation'),
    ).toBeCloseTo(forwardMl, 1);
  });

  test('4v² of the tricuspid jet plus RA pressure is the RV systolic pressure', () => {
    const { trVelocity, rightAtrialPressure, pasp } = groundTruth;
    expect(4 * trVelocity ** 2 + rightAtrialPressure).toBeCloseTo(pasp, 1);
  });
});

test('62.8 mL through an LVOT of 20 mm has a VTI of 20 cm', () => {
  const cycle = getCaseCycle('normal');
  const heart = {
    strokeVolumeMl: 62.8,
    lvotDiameterMm: 20,
    rvotDiameterMm: 20,
  };
  const { lvot } = createHaemodynamics(getCase('normal'), cycle, heart).flows;
  expect(integrateVolumeMl({ ...lvot, areaCm2: 1 }, cycle)).toBeCloseTo(20, 1);
});

test('a dynamic obstruction peaks in the last third of ejection, and a normal outflow in the first', () => {
  const obstructed = getCaseFlow('hypertrophic-cardiomyopathy');
  const normal = getCaseFlow('normal');
  expect(
    getPeakTimeFraction(obstructed.flows.lvotObstruction, obstructed.cycle),
  ).toBeGreaterThan(2 / 3);
  expect(
    getPeakTimeFraction(normal.flows.aorticValve, normal.cycle),
  ).toBeLessThan(1 / 3);
});

test('only aortic regurgitation still reverses aortic flow at end-diastole', () => {
  const reversedCases = CASES.filter(
    ({ id }) => getCaseFlow(id).flows.aorta.velocityCurve[0] < 0,
  );
  expect(reversedCases.map(({ id }) => id)).toEqual(['aortic-regurgitation']);
});

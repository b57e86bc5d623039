// What sets a view apart from its neighbours, beyond the structures that it must show.
import { MathUtils } from 'three';
import { CASES } from '../../src/content/cases';
import { getCaseAnatomy } from '../../src/simulator/anatomy/caseAnatomy';
import {
  SECTOR_ANGLE_DEG,
  convertImageToPolar,
} from '../../src/simulator/imaging/sectorGeometry';
import {
  getDirection,
  listPoints,
  measureRun,
} from '../support/imageMeasurements';
import { expect, test } from '../support/simulatorTest';

const { landmarks } = getCaseAnatomy('normal');

for (const { id: caseId } of CASES) {
  test(`${caseId}: PSAX mitral shows closed leaflets, and no atrium, at end-systole`, async ({
    scanner,
  }) => {
    const { getVisibleAreaMm2 } = await scanner.readLabels({
      viewId: 'psax-mitral',
      caseId,
      phase: 'endSystole',
    });
    expect(getVisibleAreaMm2('mitral-valve')).toBeGreaterThan(20);
    expect(getVisibleAreaMm2('left-atrium', 'coronary-sinus')).toBe(0);
  });
}

test('PSAX mitral keeps the leaflets in the plane for the whole beat', async ({
  scanner,
}) => {
  for (let phase = 0; phase < 1; phase += 0.125) {
    const { getVisibleAreaMm2 } = await scanner.readLabels({
      viewId: 'psax-mitral',
      phase,
    });
    expect(getVisibleAreaMm2('mitral-valve'), `phase ${phase}`).toBeGreaterThan(
      20,
    );
  }
});

test('the base of the RV is at least 10% wider in the RV-focused view than in apical 4-chamber', async ({
  scanner,
}) => {
  const measureWidthMm = async viewId => {
    const { labelMap, projectPoint } = await scanner.readLabels({ viewId });
    const longAxis = getDirection(
      projectPoint(landmarks.mitralCenter),
      projectPoint(landmarks.lvApex),
    );
    return measureRun(
      labelMap,
      ['right-ventricle'],
      projectPoint(landmarks.rvBasalCenter),
      { x: -longAxis.y, y: longAxis.x },
    );
  };
  expect(await measureWidthMm('apical-rv-focused')).toBeGreaterThan(
    1.1 * (await measureWidthMm('apical-4-chamber')),
  );
});

test('the RV-focused view holds the free wall of a dilated RV inside the sector', async ({
  scanner,
}) => {
  const { labelMap } = await scanner.readLabels({
    viewId: 'apical-rv-focused',
    caseId: 'pulmonary-hypertension',
  });
  const anglesDeg = listPoints(labelMap, ['right-ventricle']).map(point =>
    Math.abs(MathUtils.radToDeg(convertImageToPolar(point).angleRad)),
  );
  expect(Math.max(...anglesDeg)).toBeLessThan(SECTOR_ANGLE_DEG / 2 - 1);
});

for (const atriumId of ['left-atrium', 'right-atrium']) {
  test(`apical 5-chamber shows at least half as much ${atriumId} as apical 4-chamber`, async ({
    scanner,
  }) => {
    for (const phase of ['endDiastole', 'endSystole']) {
      const measureAreaMm2 = async viewId =>
        (await scanner.readLabels({ viewId, phase })).getVisibleAreaMm2(
          atriumId,
        );
      expect(await measureAreaMm2('apical-5-chamber'), phase).toBeGreaterThan(
        0.5 * (await measureAreaMm2('apical-4-chamber')),
      );
    }
  });
}

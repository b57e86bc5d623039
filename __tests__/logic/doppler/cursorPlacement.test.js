import { CASES } from '../../../src/content/cases';
import { getCaseFlow } from '../../../src/content/cases/caseFlow';
import {
  getSiteSettings,
  getSiteState,
  hasCursorSite,
  listCursorSites,
} from '../../../src/content/cases/cursorPlacement';
import { CURSOR_SITES } from '../../../src/content/cases/cursorSites';
import { getViewTarget } from '../../../src/content/views';
import { getVelocityRange } from '../../../src/simulator/imaging/modes/modeSettings';
import { SECTOR_ANGLE_DEG } from '../../../src/simulator/imaging/sectorGeometry';
import { updatePose } from '../../../src/simulator/probe/pose';

describe.each(CASES.map(({ id }) => id))('in %s', caseId => {
  const sites = CURSOR_SITES.filter(site => hasCursorSite(caseId, site));

  test('every site lies inside the sector of its first view', () => {
    const outsideSites = sites.filter(({ id }) => {
      const { cursorAngleDeg, gateDepthMm, depthMm } = getSiteState(id, caseId);
      return (
        Math.abs(cursorAngleDeg) >= SECTOR_ANGLE_DEG / 2 ||
        gateDepthMm >= depthMm
      );
    });
    expect(outsideSites.map(({ id }) => id)).toEqual([]);
  });

  test('every CW scale holds the peak of its flow', () => {
    for (const { id, flowId, direction } of sites.filter(
      ({ mode }) => mode === 'cw',
    )) {
      const { minMps, maxMps } = getVelocityRange(getSiteSettings(id, caseId));
      expect(direction > 0 ? maxMps : -minMps).toBeGreaterThan(
        Math.max(...getCaseFlow(caseId).flows[flowId].velocityCurve),
      );
    }
  });
});

test('a regurgitation has a site only in a case that has it', () => {
  const listSiteIds = caseId =>
    listCursorSites(caseId, 'apical-5-chamber', 'cw').map(({ id }) => id);
  expect(listSiteIds('normal')).toEqual(['aortic-valve']);
  expect(listSiteIds('aortic-regurgitation')).toEqual([
    'aortic-valve',
    'aortic-regurgitation',
  ]);
});

test('rocking the beam 10° towards the marker moves the cursor about 10° the other way', () => {
  const { pose } = getViewTarget('apical-4-chamber');
  const getAngleDeg = rockDeg =>
    getSiteSettings('mitral-inflow', 'normal', updatePose(pose, { rockDeg }))
      .cursorAngleDeg;
  expect(getAngleDeg(10) - getAngleDeg(0)).toBeCloseTo(-10, 0);
});

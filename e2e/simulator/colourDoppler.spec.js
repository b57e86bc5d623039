import { expect, test } from '@playwright/test';
import { Vector3 } from 'three';
import { getCaseCycle } from '../../src/content/cases';
import { getSiteState } from '../../src/content/cases/cursorPlacement';
import { getCaseAnatomy } from '../../src/simulator/anatomy/caseAnatomy';
import {
  convertBodyToImage,
  convertImageToViewport,
  createSectorLayout,
} from '../../src/simulator/imaging/sectorGeometry';
import { getProbeFrame } from '../../src/simulator/probe/probeFrame';
import {
  VIEWPORT,
  openModesHarness,
  readViewport,
  setScale,
} from '../support/stripReading';

const { landmarks } = getCaseAnatomy('normal');

let harness;

test.beforeAll(async ({ browser }) => {
  harness = await openModesHarness(browser);
});

test.afterAll(() => harness.page.close());

test.describe('colour Doppler', () => {
  const inflowState = setScale(getSiteState('mitral-colour', 'normal'), 0.75);

  /** Fractions of red, blue and green pixels within 4 mm of `bodyPoint` at `phaseName`. */
  async function measureHues(state, phaseName, bodyPoint) {
    const { namedPhases, periodSeconds } = getCaseCycle(state.caseId);
    const { getPixel } = await readViewport(harness, {
      ...state,
      frozenTimeSeconds: namedPhases[phaseName] * periodSeconds,
    });
    const layout = createSectorLayout({ ...VIEWPORT, depthMm: state.depthMm });
    const center = convertBodyToImage(getProbeFrame(state.pose), bodyPoint);
    const offsetsMm = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
    const pixels = offsetsMm.flatMap(offsetX =>
      offsetsMm.map(offsetY => {
        const { x, y } = convertImageToViewport(layout, {
          x: center.x + offsetX,
          y: center.y + offsetY,
        });
        return getPixel(x, y);
      }),
    );
    const getFraction = isHue => pixels.filter(isHue).length / pixels.length;
    return {
      red: getFraction(([red, green, blue]) => red > blue + 50 && red >= green),
      blue: getFraction(
        ([red, green, blue]) => blue > red + 50 && blue >= green,
      ),
      green: getFraction(
        ([red, green, blue]) => green > red + 30 && green > blue + 30,
      ),
    };
  }

  test('inflow towards the apical probe is red', async () => {
    expect(
      (await measureHues(inflowState, 'earlyDiastole', landmarks.lvCenter)).red,
    ).toBeGreaterThan(0.9);
  });

  test('outflow away from the apical probe is blue', async () => {
    const state = setScale(getSiteState('aortic-colour', 'normal'), 0.75);
    const lvotPoint = new Vector3().lerpVectors(
      landmarks.aorticCenter,
      landmarks.lvApex,
      0.2,
    );
    expect(
      (await measureHues(state, 'midSystole', lvotPoint)).blue,
    ).toBeGreaterThan(0.8);
  });

  test('at a low scale the same inflow aliases to blue', async () => {
    expect(
      (
        await measureHues(
          setScale(inflowState, 0.35),
          'earlyDiastole',
          landmarks.lvCenter,
        )
      ).blue,
    ).toBeGreaterThan(0.8);
  });

  test('flow outside the box has no colour', async () => {
    const colourBox = {
      ...inflowState.colourBox,
      centerAngleDeg: -30,
      widthDeg: 20,
    };
    expect(
      await measureHues(
        { ...inflowState, colourBox },
        'earlyDiastole',
        landmarks.lvCenter,
      ),
    ).toEqual({ red: 0, blue: 0, green: 0 });
  });

  test('the apical wall has no colour, even at the lowest scale', async () => {
    const colourBox = { ...inflowState.colourBox, centerDepthMm: 40 };
    const chestWallPoint = new Vector3().lerpVectors(
      landmarks.lvApex,
      landmarks.lvApexEpicardial,
      1.3,
    );
    expect(
      await measureHues(
        setScale({ ...inflowState, colourBox }, 0.15),
        'earlyDiastole',
        chestWallPoint,
      ),
    ).toEqual({ red: 0, blue: 0, green: 0 });
  });

  test('only mitral regurgitation puts a turbulent mosaic in the left atrium', async () => {
    function measureAtrialHues(caseId) {
      const { mitralCenter, lvApex } = getCaseAnatomy(caseId).landmarks;
      const atrialPoint = new Vector3().lerpVectors(
        mitralCenter,
        lvApex,
        -0.08,
      );
      return measureHues(
        getSiteState('mitral-colour', caseId),
        'midSystole',
        atrialPoint,
      );
    }
    expect((await measureAtrialHues('normal')).green).toBe(0);
    expect(
      (await measureAtrialHues('mitral-regurgitation')).green,
    ).toBeGreaterThan(0.15);
  });
});

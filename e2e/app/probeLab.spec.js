import { MathUtils } from 'three';
import { getView, VIEWS } from '../../src/content/views';
import { DEVICES } from '../../scripts/support/devices';
import {
  dragProbeToView,
  readMatchScore,
  readProbePosition,
  readSliderValue,
  selectView,
  waitForLabReady,
} from '../support/probeLab';
import { expect, test } from '../support/test';
import { getCenter, performTouch } from '../support/touch';

const FINGER_RADIUS = 45;

/** Six frames of two fingers on opposite sides of a centre, turning clockwise and moving to the right. */
function createTwoFingerFrames(center, { turnDeg = 0, shiftX = 0 }) {
  return [0, 0.2, 0.4, 0.6, 0.8, 1].map(fraction => {
    const angleRad = MathUtils.degToRad(fraction * turnDeg);
    return [1, -1].map(side => ({
      x:
        center.x +
        fraction * shiftX +
        side * FINGER_RADIUS * Math.cos(angleRad),
      y: center.y + side * FINGER_RADIUS * Math.sin(angleRad),
    }));
  });
}

test('acceptance 2: dragging the probe to PLAX scores 90% and shows PLAX', async ({
  page,
  openApp,
}) => {
  await openApp();
  await waitForLabReady(page);
  expect(await readMatchScore(page)).toBeLessThan(90);
  await dragProbeToView(page, 'plax');
  expect(await readMatchScore(page)).toBeGreaterThanOrEqual(90);

  // Live labels are placed from the tissue labels of the rendered image.
  await page.getByTestId('labels-toggle').tap();
  const locateStructure = (...structureIds) =>
    getCenter(
      page
        .getByTestId(new RegExp(`^live-label-(${structureIds.join('|')})$`))
        .first(),
    );
  const leftVentricle = await locateStructure('left-ventricle');
  const rightVentricle = await locateStructure('right-ventricle', 'rvot');
  const septum = await locateStructure('interventricular-septum');
  const posteriorWall = await locateStructure('posterior-wall');
  const mitralValve = await locateStructure('mitral-valve');
  const aorticRoot = await locateStructure('aortic-root');
  const leftAtrium = await locateStructure('left-atrium');
  const descendingAorta = await locateStructure('descending-aorta');

  const expectAscending = (axis, points) => {
    const values = points.map(point => point[axis]);
    expect(values).toEqual([...values].sort((first, second) => first - second));
  };
  expectAscending('y', [rightVentricle, septum, leftVentricle, posteriorWall]);
  expectAscending('y', [
    rightVentricle,
    aorticRoot,
    leftAtrium,
    descendingAorta,
  ]);
  expectAscending('x', [leftVentricle, mitralValve, leftAtrium]);
  expectAscending('x', [leftVentricle, aorticRoot]);
  await expect(page.getByTestId('live-label-right-atrium')).toHaveCount(0);

  await test.step('tapping the left atrium names it', async () => {
    await page.touchscreen.tap(leftAtrium.x, leftAtrium.y);
    await expect(page.getByTestId('structure-name')).toHaveText('Left atrium');
  });

  await test.step('the guide ticks every landmark', async () => {
    const landmarkCount = getView('plax').landmarks.length;
    await page.getByTestId('guide-button').tap();
    await expect(page.getByTestId('landmark-checklist')).toContainText(
      `${landmarkCount} of ${landmarkCount}`,
    );
  });
});

test.describe('on a 360 x 640 phone', () => {
  test.use(DEVICES.small);
  // The score follows the gesture and not the image, so these tests do without frames.
  test.beforeEach(({ openApp }) => openApp({ query: '?gl=off' }));

  test('every view reaches 90% by touch alone', async ({ page }) => {
    for (const { id } of VIEWS) {
      await selectView(page, id);
      await dragProbeToView(page, id);
      expect(await readMatchScore(page), id).toBeGreaterThanOrEqual(90);
    }
  });

  test('the mannequin and the sliders have space for a finger', async ({
    page,
  }) => {
    const getBox = testId => page.getByTestId(testId).boundingBox();
    expect((await getBox('mannequin')).height).toBeGreaterThanOrEqual(170);
    expect((await getBox('tilt-slider')).width).toBeGreaterThanOrEqual(150);
  });

  test('the whole lab is on screen, and two fingers twist or tilt the probe without sliding it', async ({
    page,
  }) => {
    for (const testId of [
      'view-picker',
      'sector-image',
      'mannequin',
      'tilt-increase',
    ]) {
      await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
    }
    const position = await readProbePosition(page);
    const center = await getCenter(page.getByTestId('mannequin'));

    await performTouch(page, createTwoFingerFrames(center, { shiftX: -60 }));
    const tiltDeg = await readSliderValue(page, 'tilt');
    expect(tiltDeg).toBeGreaterThan(5);
    expect(await readSliderValue(page, 'rotation')).toBe(0);

    await performTouch(page, createTwoFingerFrames(center, { turnDeg: 50 }));
    const rotationDeg = await readSliderValue(page, 'rotation');
    expect(rotationDeg).toBeGreaterThan(25);
    expect(rotationDeg).toBeLessThanOrEqual(50);
    expect(await readSliderValue(page, 'tilt')).toBe(tiltDeg);
    expect(await readProbePosition(page)).toEqual(position);
  });
});

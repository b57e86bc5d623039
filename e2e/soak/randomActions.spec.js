import { MathUtils } from 'three';
import { listReachableControls } from '../support/controls';
import { expect, test } from '../support/test';
import { dragFinger } from '../support/touch';

const SEED = Number(process.env.SOAK_SEED ?? 1);
const ACTION_COUNT = 2000;
const CONTROLS_TIMEOUT_MS = 30_000;
const SCROLL_DISTANCE = 900;
const TYPED_TEXTS = [
  '',
  '2',
  '2,1',
  ' 20 ',
  '80',
  '-3',
  '1.2.3',
  '1,234',
  '0',
  '1e999',
  'ava',
  "e/e'",
  '٢٫٥',
  '(*[',
];
const STORED_SLICE_NAMES = {
  progress: 'progress',
  favourites: 'favourites',
  prefs: 'preferences',
};

const getRandomFraction = () => MathUtils.seededRandom();
const pickRandomItem = items =>
  items[Math.floor(getRandomFraction() * items.length)];

function pickRandomPoint(page) {
  const { width, height } = page.viewportSize();
  return { x: getRandomFraction() * width, y: getRandomFraction() * height };
}

/** Runs in the page: lets the test fail storage writes, and read the store as Redux DevTools would. */
function installSoakHooks() {
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, text) {
    if (window.isWriteFailing) {
      throw new Error(
        `setItem("${key}") failed because isWriteFailing is set.`,
      );
    }
    setItem.call(this, key, text);
  };
  window.__REDUX_DEVTOOLS_EXTENSION_COMPOSE__ =
    () =>
    enhancer =>
    createStore =>
    (...storeArguments) => {
      window.store = enhancer(createStore)(...storeArguments);
      return window.store;
    };
}

/** A sheet that is still sliding in has no control on screen. */
async function waitForControls(page) {
  let controls;
  await expect(async () => {
    controls = await listReachableControls(page);
    expect(controls).not.toHaveLength(0);
  }).toPass({ timeout: CONTROLS_TIMEOUT_MS });
  return controls;
}

async function tapRandomControl(page) {
  const { center, isInput } = pickRandomItem(await waitForControls(page));
  await page.touchscreen.tap(center.x, center.y);
  if (isInput) {
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.insertText(pickRandomItem(TYPED_TEXTS));
  }
}

async function scrollRandomly(page) {
  const { x, y } = pickRandomPoint(page);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, (getRandomFraction() - 0.3) * SCROLL_DISTANCE);
}

const dragRandomly = page =>
  dragFinger(page, pickRandomPoint(page), pickRandomPoint(page));

const toggleWriteFailure = page =>
  page.evaluate(() => (window.isWriteFailing = !window.isWriteFailing));

function rotateDevice(page) {
  const { width, height } = page.viewportSize();
  return page.setViewportSize({ width: height, height: width });
}

// Each action appears as often as its weight.
const ACTIONS = [
  [tapRandomControl, 80],
  [scrollRandomly, 8],
  [dragRandomly, 8],
  [toggleWriteFailure, 3],
  [rotateDevice, 1],
].flatMap(([performAction, weight]) => Array(weight).fill(performAction));

/** Runs in the page: changes a preference twice, which also retries every failed write. */
function triggerSuccessfulWrite() {
  window.isWriteFailing = false;
  for (const appearance of ['light', 'dark']) {
    window.store.dispatch({
      type: 'preferences/updatePreferences',
      payload: { appearance },
    });
  }
}

test('2,000 random actions cause no error, and storage then equals memory', async ({
  page,
  openApp,
}) => {
  const errors = [];
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );
  page.on('pageerror', error => errors.push(error.stack));
  await page.addInitScript(installSoakHooks);
  await openApp();
  await page.getByTestId('tab-probe-lab').waitFor();

  MathUtils.seededRandom(SEED);
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    await pickRandomItem(ACTIONS)(page);
    expect(errors, `after action ${actionIndex} of seed ${SEED}`).toEqual([]);
  }

  await page.evaluate(triggerSuccessfulWrite);
  const state = await page.evaluate(() => window.store.getState());
  for (const [key, sliceName] of Object.entries(STORED_SLICE_NAMES)) {
    const storedText = await page.evaluate(
      storageKey => localStorage.getItem(storageKey),
      key,
    );
    expect(JSON.parse(storedText)).toEqual({
      schemaVersion: 1,
      ...state[sliceName],
    });
  }
});

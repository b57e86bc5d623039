import { getCaseCycle } from '../../../src/content/cases';
import {
  chooseTool,
  clearShownCallipers,
  offsetActivePoint,
  placeCalliper,
  undoCalliperChange,
} from '../../../src/screens/ProbeLab/tools/measure/callipers/calliperActions';
import {
  createCalliperDrag,
  handleCalliperTap,
} from '../../../src/screens/ProbeLab/tools/measure/callipers/calliperTouches';
import { listHandles } from '../../../src/screens/ProbeLab/tools/measure/callipers/handles';
import { createProjection } from '../../../src/screens/ProbeLab/tools/measure/callipers/projection';
import {
  freezeImage,
  seekCine,
  startMeasuring,
  unfreezeImage,
} from '../../../src/screens/ProbeLab/tools/measure/cine/cineActions';
import {
  panSector,
  scaleSector,
  stepZoom,
} from '../../../src/screens/ProbeLab/tools/measure/cine/zoomActions';
import {
  listShownCallipers,
  selectActiveCalliper,
} from '../../../src/screens/ProbeLab/tools/measure/measureSelectors';
import { MODE_IDS } from '../../../src/simulator/imaging/modes/modeSettings';
import {
  CINE_DURATION_SECONDS,
  findMomentTime,
} from '../../../src/simulator/measurement/cine';
import { getDistance } from '../../../src/simulator/measurement/polyline';
import {
  listToolIds,
  measureCalliper,
} from '../../../src/simulator/measurement/tools';
import { getInspiration } from '../../../src/simulator/physiology/breathing';
import {
  createPhoneSession,
  dragThrough,
  FREEZE_TIME_SECONDS,
  takeMeasurement,
} from './measuringSession';

const TOP = { x: 180, y: 100 };
const BOTTOM = { x: 180, y: 180 };
const MIDDLE = { x: 180, y: 140 };

function createMeasuringSession(overrides) {
  // 96% of a 250 pt height shows 120 mm: 2 points a millimetre.
  const session = createPhoneSession({
    viewports: { sector: { x: 0, y: 0, width: 360, height: 250 } },
    depthMm: 120,
    ...overrides,
  });
  freezeImage(session, FREEZE_TIME_SECONDS);
  startMeasuring(session);
  return session;
}

function createSessionWithLine() {
  const session = createMeasuringSession();
  dragThrough(session, [TOP, BOTTOM]);
  return session;
}

const readDistanceCm = session =>
  measureCalliper(selectActiveCalliper(session.getState())).distance.value;

function getHandles(session) {
  const state = session.getState();
  return listHandles(
    selectActiveCalliper(state),
    state.activePointIndex,
    createProjection(state),
  );
}

describe('a calliper', () => {
  test('measures a drag in millimetres of the image', () => {
    expect(readDistanceCm(createSessionWithLine())).toBeCloseTo(4);
  });

  test('halves its reading for the same drag at twice the zoom', () => {
    const session = createMeasuringSession();
    scaleSector(session, 2, MIDDLE);
    dragThrough(session, [TOP, BOTTOM]);
    expect(readDistanceCm(session)).toBeCloseTo(2);
  });

  test('follows its grip, which keeps the finger 40 points away', () => {
    const session = createSessionWithLine();
    const { grip } = getHandles(session)[1];
    const fingerEnd = { x: grip.x, y: grip.y + 10 };
    dragThrough(session, [grip, fingerEnd]);
    expect(readDistanceCm(session)).toBeCloseTo(4.5);
    expect(getDistance(getHandles(session)[1].point, fingerEnd)).toBeCloseTo(
      40,
    );
  });

  test('keeps its grip on the image at the edge', () => {
    const session = createMeasuringSession();
    dragThrough(session, [TOP, { x: 180, y: 230 }]);
    expect(getHandles(session)[1].grip.y).toBeLessThanOrEqual(237);
  });

  test('moves by the steps of a screen reader', () => {
    const session = createSessionWithLine();
    offsetActivePoint(session, 0, { x: 0, y: -2 });
    expect(readDistanceCm(session)).toBeCloseTo(4.1);
  });

  test('is not drawn by a drag that a second finger interrupts', () => {
    const session = createMeasuringSession();
    const drag = createCalliperDrag(session, TOP);
    drag.move(MIDDLE);
    drag.cancel();
    drag.move(BOTTOM);
    drag.finish();
    expect(selectActiveCalliper(session.getState())).toBeNull();
  });

  test('takes a slip of the finger as a tap, which places a 56 point line', () => {
    const session = createMeasuringSession();
    dragThrough(session, [MIDDLE, { x: 184, y: 140 }]);
    expect(readDistanceCm(session)).toBeCloseTo(2.8);
  });

  test('can start on the end of another once the tool is pressed again, and a tap selects the first', () => {
    const session = createSessionWithLine();
    chooseTool(session, 'distance');
    dragThrough(session, [TOP, { x: 180, y: 80 }]);
    expect(readDistanceCm(session)).toBeCloseTo(1);
    handleCalliperTap(session, BOTTOM);
    expect(readDistanceCm(session)).toBeCloseTo(4);
  });

  test.each(
    MODE_IDS.flatMap(mode => listToolIds(mode).map(toolId => [toolId, mode])),
  )('placed without a gesture reads a positive %s in %s', (toolId, mode) => {
    const session = createMeasuringSession({ mode });
    chooseTool(session, toolId);
    placeCalliper(session);
    const [mainQuantity] = Object.values(
      measureCalliper(selectActiveCalliper(session.getState())),
    );
    expect(mainQuantity.value).toBeGreaterThan(0);
  });

  test('shows only on its own frame', () => {
    const session = createSessionWithLine();
    seekCine(session, FREEZE_TIME_SECONDS - 0.1);
    expect(listShownCallipers(session.getState())).toHaveLength(0);
    seekCine(session, FREEZE_TIME_SECONDS);
    expect(listShownCallipers(session.getState())).toHaveLength(1);
  });

  test('outlives the freeze only if it is named', () => {
    const session = createPhoneSession();
    takeMeasurement(session, 'lvidd');
    chooseTool(session, 'distance');
    placeCalliper(session);
    unfreezeImage(session);
    freezeImage(session);
    expect(
      session.getState().callipers.map(({ measurementId }) => measurementId),
    ).toEqual(['lvidd']);
  });
});

describe('Undo', () => {
  test('takes back a whole drag', () => {
    const session = createSessionWithLine();
    dragThrough(session, [BOTTOM, { x: 180, y: 190 }, { x: 180, y: 200 }]);
    undoCalliperChange(session);
    expect(readDistanceCm(session)).toBeCloseTo(4);
  });

  test('takes back Clear', () => {
    const session = createSessionWithLine();
    clearShownCallipers(session);
    expect(session.getState().callipers).toEqual([]);
    undoCalliperChange(session);
    expect(readDistanceCm(session)).toBeCloseTo(4);
  });
});

describe('zoom', () => {
  test.each([1.4, 3])(
    'keeps the tissue between the fingers still at a factor of %s',
    factor => {
      const session = createMeasuringSession();
      const focus = { x: 220, y: 90 };
      const tissue = createProjection(session.getState()).unproject(focus);
      scaleSector(session, factor, focus);
      expect(
        getDistance(
          createProjection(session.getState()).project(tissue),
          focus,
        ),
      ).toBeCloseTo(0);
    },
  );

  test('moves the image with a pan', () => {
    const session = createSessionWithLine();
    scaleSector(session, 1.5, MIDDLE);
    panSector(session, { x: 12, y: 0 });
    expect(getHandles(session)[0].point.x).toBeCloseTo(192);
  });

  test('stretches a strip by its sweep speed', () => {
    const session = createMeasuringSession({
      mode: 'pw',
      sweepMmPerSecond: 50,
    });
    stepZoom(session, 1);
    expect(session.getState()).toMatchObject({
      sweepMmPerSecond: 100,
      zoom: 1,
    });
  });
});

describe('the cine loop', () => {
  const cine = {
    caseId: 'normal',
    cineEndTimeSeconds: FREEZE_TIME_SECONDS,
    sniffTimeSeconds: null,
  };

  test('ends at the freeze and starts eight seconds earlier', () => {
    const session = createMeasuringSession();
    seekCine(session, 99);
    expect(session.getState().frozenTimeSeconds).toBe(20);
    seekCine(session, 0);
    expect(session.getState().frozenTimeSeconds).toBe(12);
  });

  test('steps to end-systole at aortic closure, in the beat of its end-diastole', () => {
    expect(
      findMomentTime('endSystole', cine) - findMomentTime('endDiastole', cine),
    ).toBeCloseTo(getCaseCycle('normal').eventTimesMs.outflowClosure / 1000);
  });

  test.each([1, 20, 21.3, 22.6, 23.9])(
    'steps to a beat at end-expiration in a loop that ends at %s s',
    endSeconds => {
      const timeSeconds = findMomentTime('midSystole', {
        ...cine,
        cineEndTimeSeconds: endSeconds,
      });
      expect(getInspiration(timeSeconds)).toBeLessThan(0.05);
      expect(endSeconds - timeSeconds).toBeGreaterThanOrEqual(0);
      expect(endSeconds - timeSeconds).toBeLessThanOrEqual(
        CINE_DURATION_SECONDS,
      );
    },
  );

  test('reaches a sniff only while the loop holds it', () => {
    expect(
      findMomentTime('sniff', { ...cine, sniffTimeSeconds: 15 }),
    ).toBeCloseTo(15.4);
    expect(
      findMomentTime('sniff', { ...cine, sniffTimeSeconds: 10 }),
    ).toBeNull();
  });
});

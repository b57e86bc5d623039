import { MEASUREMENTS } from '../../../src/content/calculators/measurements';
import { CASES } from '../../../src/content/cases';
import { getSiteState } from '../../../src/content/cases/cursorPlacement';
import { LESSONS } from '../../../src/content/lessons';
import { getReference } from '../../../src/content/references';
import { getViewTarget } from '../../../src/content/views';
import {
  chooseTool,
  placeCalliper,
} from '../../../src/screens/ProbeLab/tools/measure/callipers/calliperActions';
import { createGuide } from '../../../src/screens/ProbeLab/tools/measure/callipers/guide';
import {
  seekCine,
  startMeasuring,
} from '../../../src/screens/ProbeLab/tools/measure/cine/cineActions';
import {
  createMeasurementTaskState,
  showSolution,
} from '../../../src/screens/ProbeLab/tools/measure/task/taskActions';
import {
  findTaskFault,
  selectNextAction,
} from '../../../src/screens/ProbeLab/tools/measure/task/taskFeedback';
import {
  getMeasurementDefinition,
  MEASUREMENT_DEFINITIONS,
} from '../../../src/simulator/measurement/catalogue';
import {
  listFaults,
  suggestDefinitions,
} from '../../../src/simulator/measurement/grading';
import { offsetPose } from '../../../src/simulator/probe/pose';
import {
  createPhoneSession,
  drawOver,
  drawReference,
  freezeIdealImage,
} from './measuringSession';

const TASK_STEPS = LESSONS.flatMap(lesson =>
  lesson.steps
    .filter(({ kind }) => kind === 'measurementTask')
    .map(step => [`${lesson.id}/${step.id}`, step]),
);
const findTaskStep = measurementId =>
  TASK_STEPS.map(([, step]) => step).find(
    step => step.measurementId === measurementId,
  );
const createTaskSession = step =>
  createPhoneSession(createMeasurementTaskState(step));

function drawCalliper(
  measurementId,
  { caseId = 'normal', overrides, timeOffsetSeconds = 0, transformPoint } = {},
) {
  const session = createPhoneSession({ caseId });
  freezeIdealImage(session, measurementId, overrides);
  seekCine(session, session.getState().frozenTimeSeconds + timeOffsetSeconds);
  return drawReference(session, measurementId, transformPoint);
}

const findFaults = (measurementId, options) =>
  listFaults(
    getMeasurementDefinition(measurementId),
    drawCalliper(measurementId, options),
  );
const listSuggestedIds = calliper =>
  suggestDefinitions(calliper).map(({ id }) => id);

describe('the catalogue', () => {
  test('names only references that exist', () => {
    expect(
      MEASUREMENT_DEFINITIONS.filter(
        ({ referenceId }) => referenceId && !getReference(referenceId),
      ),
    ).toEqual([]);
  });

  test('reads in the base unit of the calculators', () => {
    expect(
      MEASUREMENT_DEFINITIONS.filter(
        ({ id, unit }) =>
          id in MEASUREMENTS && MEASUREMENTS[id].baseUnit !== unit,
      ),
    ).toEqual([]);
  });

  test.each(CASES.map(({ id }) => id))(
    'finds no fault in any reference position of %s',
    caseId => {
      const faults = MEASUREMENT_DEFINITIONS.filter(
        ({ getTrueValue }) => getTrueValue(caseId) !== null,
      ).flatMap(({ id }) =>
        findFaults(id, { caseId }).map(({ message }) => `${id}: ${message}`),
      );
      expect(faults).toEqual([]);
    },
  );

  test('suggests every name of the normal heart in its own image', () => {
    const unsuggestedIds = MEASUREMENT_DEFINITIONS.filter(
      ({ getTrueValue }) => getTrueValue('normal') !== null,
    )
      .map(({ id }) => id)
      .filter(id => !listSuggestedIds(drawCalliper(id)).includes(id));
    expect(unsuggestedIds).toEqual([]);
  });
});

describe('suggested names', () => {
  test.each([
    'lvidd',
    'septalThickness',
    'aorticDiameter',
    'eVelocity',
    'aVelocity',
    'lateralEPrime',
    'raArea',
  ])('start with %s for a calliper in its position', measurementId => {
    expect(listSuggestedIds(drawCalliper(measurementId))[0]).toBe(
      measurementId,
    );
  });

  test('leave out the left heart when the gate is in the tricuspid inflow', () => {
    const { cursorAngleDeg, gateDepthMm } = getSiteState(
      'tricuspid-inflow',
      'normal',
    );
    const overrides = { cursorAngleDeg, gateDepthMm };
    expect(listSuggestedIds(drawCalliper('eVelocity', { overrides }))).toEqual(
      [],
    );
  });

  test('follow the phase', () => {
    expect(listSuggestedIds(drawCalliper('lvids'))).toEqual([
      'lvids',
      'laDiameter',
    ]);
  });
});

describe('grading', () => {
  test('names an oblique view', () => {
    const pose = offsetPose(getViewTarget('plax').pose, { rotationDeg: 20 });
    expect(findFaults('lvidd', { overrides: { pose } })[0].id).toBe('view');
  });

  test('says how far the frame is from the phase', () => {
    expect(findFaults('lvidd', { timeOffsetSeconds: 0.12 })).toEqual([
      { id: 'moment', message: 'You measured 120 ms after end-diastole.' },
    ]);
  });

  test('refuses the right length in the wrong position', () => {
    expect(
      findFaults('lvidd', { transformPoint: ({ x, y }) => ({ x: x - 15, y }) }),
    ).toEqual([
      {
        id: 'position',
        message: expect.stringContaining('15 mm out of place'),
      },
    ]);
  });

  test('says by how much the value is off', () => {
    expect(
      findFaults('avVelocity', {
        transformPoint: ({ x, y }) => ({ x, y: 0.75 * y }),
      }),
    ).toEqual([
      {
        id: 'value',
        message: expect.stringMatching(/^That reads 2[456]% too low/),
      },
    ]);
  });

  test('refuses a peak of the right height on the wrong wave', () => {
    expect(
      findFaults('eVelocity', {
        transformPoint: ({ x, y }) => ({ x: x + 0.3, y }),
      }).map(({ id }) => id),
    ).toEqual(['position']);
  });

  test('names a misplaced gate', () => {
    expect(
      findFaults('lvotVti', { overrides: { gateDepthMm: 40 } }).map(
        ({ id }) => id,
      ),
    ).toEqual(['cursor']);
  });

  test('refuses an IVC minimum that is not in a sniff', () => {
    expect(
      findFaults('ivcMinDiameter', { timeOffsetSeconds: -1 }).map(
        ({ id }) => id,
      ),
    ).toEqual(['moment']);
  });
});

describe('a measurement task', () => {
  test.each(TASK_STEPS)(
    '%s passes with the callipers where Show me puts them',
    (_, step) => {
      const session = createTaskSession(step);
      showSolution(session);
      drawOver(session, createGuide(session.getState()));
      expect(findTaskFault(session.getState())).toBeNull();
    },
  );

  test.each(TASK_STEPS)(
    '%s fails with a calliper dropped in a corner',
    (_, step) => {
      const session = createTaskSession(step);
      showSolution(session);
      placeCalliper(session, { x: 30, y: 160 });
      expect(findTaskFault(session.getState())).toEqual(expect.any(String));
    },
  );

  test('asks for the mode before anything else', () => {
    const session = createTaskSession(findTaskStep('lvotVti'));
    expect(selectNextAction(session.getState())).toBe('Set the mode to PW');
    startMeasuring(session);
    placeCalliper(session);
    expect(findTaskFault(session.getState())).toMatch(
      /^This is measured in PW/,
    );
  });

  test('names the tool to use', () => {
    const session = createTaskSession(findTaskStep('endDiastolicVolume'));
    showSolution(session);
    chooseTool(session, 'distance');
    placeCalliper(session);
    expect(findTaskFault(session.getState())).toBe(
      'Use the Trace tool for this measurement.',
    );
  });

  test('keeps the learner’s calliper beside the guide when the image is good', () => {
    const session = createTaskSession(findTaskStep('lvidd'));
    showSolution(session);
    placeCalliper(session);
    showSolution(session);
    expect(selectNextAction(session.getState())).toBe('Fine-tune, then Check');
  });
});

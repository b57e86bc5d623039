// What one finger does on a frozen image while measuring. Touches are in viewport points.
import {
  getDistance,
  getDistanceToPolyline,
} from '../../../../../simulator/measurement/polyline';
import { listShownCallipers, selectActiveCalliper } from '../measureSelectors';
import {
  createCalliper,
  movePoint,
  placeCalliper,
  saveCalliper,
} from './calliperActions';
import { findHandle, listHandles, POINT_HIT_RADIUS } from './handles';
import { createProjection, isInsideRectangle } from './projection';

/** Closer samples of a stroke add only the finger's tremor. */
const MIN_SAMPLE_SPACING_POINTS = 3;
/** A shorter stroke is a tap whose finger slipped. */
const MIN_STROKE_LENGTH_POINTS = 8;

function findActiveHandle(state, touch) {
  const calliper = selectActiveCalliper(state);
  return (
    calliper &&
    findHandle(
      listHandles(calliper, state.activePointIndex, createProjection(state)),
      touch,
    )
  );
}

/** The point moves with the finger but never jumps to it, so it stays in view beside a finger on its grip. */
function createHandleDrag(state, { index, point }, start) {
  const calliper = selectActiveCalliper(state);
  const { unproject } = createProjection(state);
  return touch => ({
    activePointIndex: index,
    draftCalliper: movePoint(
      calliper,
      index,
      unproject({
        x: point.x + touch.x - start.x,
        y: point.y + touch.y - start.y,
      }),
    ),
  });
}

function createStrokeDrag(state, start) {
  const stroke = [start];
  return touch => {
    const spacing =
      stroke.length === 1
        ? MIN_STROKE_LENGTH_POINTS
        : MIN_SAMPLE_SPACING_POINTS;
    if (getDistance(stroke[stroke.length - 1], touch) >= spacing) {
      stroke.push(touch);
    }
    return stroke.length === 1
      ? null
      : {
          activePointIndex: 0,
          draftCalliper: createCalliper(state, [...stroke, touch]),
        };
  };
}

/** A tap selects a point or a calliper. On free space it releases an active line or trace, or else places one. */
export function handleCalliperTap(session, tap) {
  const state = session.getState();
  const { project, rectangle } = createProjection(state);
  const handle = findActiveHandle(state, tap);
  const tappedCalliper = listShownCallipers(state).find(
    ({ points }) =>
      getDistanceToPolyline(tap, points.map(project)) <= POINT_HIT_RADIUS,
  );
  if (handle) {
    session.setState({ activePointIndex: handle.index });
  } else if (tappedCalliper) {
    session.setState({ activeCalliperId: tappedCalliper.id });
  } else if (selectActiveCalliper(state)?.points.length > 1) {
    session.setState({ activeCalliperId: null });
  } else if (isInsideRectangle(rectangle, tap)) {
    placeCalliper(session, tap);
  }
}

/** A drag from `start`, of a handle or else of a new calliper: `{ move(touch), finish(), cancel() }`. */
export function createCalliperDrag(session, start) {
  const state = session.getState();
  const handle = findActiveHandle(state, start);
  const getChanges = handle
    ? createHandleDrag(state, handle, start)
    : createStrokeDrag(state, start);
  let isActive =
    Boolean(handle) ||
    isInsideRectangle(createProjection(state).rectangle, start);

  return {
    move(touch) {
      const changes = isActive && getChanges(touch);
      if (changes) {
        session.setState(changes);
      }
    },
    finish() {
      const { draftCalliper } = session.getState();
      if (draftCalliper) {
        saveCalliper(session, draftCalliper);
      } else if (isActive) {
        handleCalliperTap(session, start);
      }
    },
    cancel() {
      isActive = false;
      session.setState({ draftCalliper: null });
    },
  };
}

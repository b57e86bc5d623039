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
import { findHandle, listHandles, POINT_REACH } from './handles';
import { createProjection, isInsideRectangle } from './projection';

/** Closer samples of a stroke add only the finger's tremor. */
const MIN_SAMPLE_SPACING = 3;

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
    if (getDistance(stroke[stroke.length - 1], touch) >= MIN_SAMPLE_SPACING) {
      stroke.push(touch);
    }
    return {
      activePointIndex: 0,
      draftCalliper: createCalliper(state, [...stroke, touch]),
    };
  };
}

/**
 * Begins a drag at `start`: of a handle, or else of a new calliper. Returns a function that follows the finger,
 * or null if `start` is off the picture.
 */
export function startCalliperDrag(session, start) {
  const state = session.getState();
  const handle = findActiveHandle(state, start);
  if (!handle && !isInsideRectangle(createProjection(state).rectangle, start)) {
    return null;
  }
  const getChanges = handle
    ? createHandleDrag(state, handle, start)
    : createStrokeDrag(state, start);
  return touch => session.setState(getChanges(touch));
}

/** A drag that did not complete, because a second finger landed, changes nothing. */
export function endCalliperDrag(session, isCompleted) {
  const { draftCalliper } = session.getState();
  if (draftCalliper && isCompleted) {
    saveCalliper(session, draftCalliper);
  } else if (draftCalliper) {
    session.setState({ draftCalliper: null });
  }
}

/** A tap selects a point or a calliper. On free space it releases an active line or trace, or else places one. */
export function handleCalliperTap(session, tap) {
  const state = session.getState();
  const { project, rectangle } = createProjection(state);
  const handle = findActiveHandle(state, tap);
  const tappedCalliper = listShownCallipers(state).find(
    ({ points }) =>
      getDistanceToPolyline(tap, points.map(project)) <= POINT_REACH,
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

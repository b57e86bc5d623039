import { createScan } from '../../../../../simulator/measurement/scan';
import { reduceStroke } from '../../../../../simulator/measurement/tools';
import {
  listShownCallipers,
  selectActiveCalliper,
  selectTaskDefinition,
  selectToolId,
} from '../measureSelectors';
import { DEFAULT_STROKE_CREATORS, getDefaultTap } from './defaultStrokes';
import { createProjection } from './projection';

/** Replaces the callipers as one step of Undo. */
function commitCallipers(session, callipers, changes) {
  const state = session.getState();
  session.setState({
    callipers,
    undoStack: [...state.undoStack, state.callipers],
    draftCalliper: null,
    ...changes,
  });
}

/** A new, unnamed calliper of the chosen tool along `stroke`, a finger's path in viewport points. */
export function createCalliper(state, stroke) {
  const toolId = selectToolId(state);
  return {
    id: Math.max(0, ...state.callipers.map(({ id }) => id)) + 1,
    toolId,
    points: reduceStroke(toolId, stroke.map(createProjection(state).unproject)),
    scan: createScan(state),
    measurementId: null,
  };
}

export const movePoint = (calliper, pointIndex, movedPoint) => ({
  ...calliper,
  points: calliper.points.map((point, index) =>
    index === pointIndex ? movedPoint : point,
  ),
});

/** Stores a new or changed calliper and makes it active. A name is held once, and a task keeps one calliper. */
export function saveCalliper(session, calliper) {
  const state = session.getState();
  const isReplaced = ({ id, measurementId }) =>
    id === calliper.id ||
    (measurementId !== null && measurementId === calliper.measurementId);
  const others = selectTaskDefinition(state)
    ? []
    : state.callipers.filter(other => !isReplaced(other));
  commitCallipers(
    session,
    [...others, calliper].sort((first, second) => first.id - second.id),
    { activeCalliperId: calliper.id },
  );
}

/** Places the tool's default shape at the viewport point `tap`, or in the middle of the image. */
export function placeCalliper(session, tap) {
  const state = session.getState();
  const projection = createProjection(state);
  const createStroke = DEFAULT_STROKE_CREATORS[selectToolId(state)];
  saveCalliper(
    session,
    createCalliper(
      state,
      createStroke(tap ?? getDefaultTap(state.mode, projection), projection),
    ),
  );
}

/** Moves one point of the active calliper by `delta`, in viewport points. */
export function offsetActivePoint(session, pointIndex, delta) {
  const state = session.getState();
  const calliper = selectActiveCalliper(state);
  const { project, unproject } = createProjection(state);
  const { x, y } = project(calliper.points[pointIndex]);
  saveCalliper(
    session,
    movePoint(
      calliper,
      pointIndex,
      unproject({ x: x + delta.x, y: y + delta.y }),
    ),
  );
}

/** A `measurementId` of null removes the name. */
export function nameActiveCalliper(session, measurementId) {
  saveCalliper(session, {
    ...selectActiveCalliper(session.getState()),
    measurementId,
  });
}

/** The next touch starts a new calliper, even on top of the last one. */
export function chooseTool(session, toolId) {
  session.setState({ toolId, activeCalliperId: null });
}

export function removeCallipers(session, removedCallipers) {
  commitCallipers(
    session,
    session
      .getState()
      .callipers.filter(calliper => !removedCallipers.includes(calliper)),
  );
}

export function clearShownCallipers(session) {
  removeCallipers(session, listShownCallipers(session.getState()));
}

export function undoCalliperChange(session) {
  const { undoStack } = session.getState();
  session.setState({
    callipers: undoStack[undoStack.length - 1],
    undoStack: undoStack.slice(0, -1),
  });
}

import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { isStripMode } from '../../../../simulator/imaging/modes/modeSettings';
import {
  convertViewportToImage,
  isInsideSector,
} from '../../../../simulator/imaging/sectorGeometry';
import { getDragGain } from '../../probe/dragGain';
import { useLabSession } from '../../session/LabSessionContext';
import {
  getBeamPosition,
  getGripPoint,
  moveColourBox,
  moveCursor,
  placeCursor,
  resizeColourBox,
} from './steering';

/** In points. Small, because the last correction of a drag is short, but enough to tell a drag from a tap. */
const ACTIVATION_DISTANCE_POINTS = 4;
const GRIP_TOUCH_RADIUS_POINTS = 28;

function chooseDragAction(state, layout, touch) {
  if (isStripMode(state.mode)) {
    return moveCursor;
  }
  const grip = getGripPoint(layout, state);
  const distance = Math.hypot(touch.x - grip.x, touch.y - grip.y);
  return distance <= GRIP_TOUCH_RADIUS_POINTS ? resizeColourBox : moveColourBox;
}

/** The box follows the finger exactly. The cursor needs millimetres on a small sector, so a slow drag has a lower gain. */
function getMmPerPoint(state, layout, { velocityX, velocityY }) {
  const mmPerPoint = 1 / layout.pointsPerMm;
  return isStripMode(state.mode)
    ? mmPerPoint * getDragGain(Math.hypot(velocityX, velocityY), mmPerPoint)
    : mmPerPoint;
}

function createGesture({ session, layout, hasStrip, dragActionRef }) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE_POINTS)
    .onBegin(event => {
      dragActionRef.current = chooseDragAction(
        session.getState(),
        layout,
        event,
      );
    })
    .onChange(event => {
      const state = session.getState();
      const mmPerPoint = getMmPerPoint(state, layout, event);
      session.setState({
        ...dragActionRef.current(state, {
          x: event.changeX * mmPerPoint,
          y: event.changeY * mmPerPoint,
        }),
        hasSteered: true,
      });
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(hasStrip)
    .onStart(event => {
      const imagePoint = convertViewportToImage(layout, event);
      if (isInsideSector(imagePoint, layout.depthMm)) {
        session.setState(
          placeCursor(session.getState(), getBeamPosition(imagePoint)),
        );
      }
    });
  return Gesture.Race(pan, tap);
}

/**
 * A drag anywhere moves the cursor or box by the finger's movement, so the finger need not cover it.
 * Beside a strip, a tap on the sector puts the cursor there.
 */
export function useSteeringGesture(layout, hasStrip) {
  const session = useLabSession();
  // A change of layout replaces the gesture's callbacks, which can happen in the middle of a drag.
  const dragActionRef = useRef(null);
  return useMemo(
    () => createGesture({ session, layout, hasStrip, dragActionRef }),
    [session, layout, hasStrip],
  );
}

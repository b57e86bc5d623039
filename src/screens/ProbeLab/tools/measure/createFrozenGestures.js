import { Gesture } from 'react-native-gesture-handler';
import { isStripMode } from '../../../../simulator/imaging/modes/modeSettings';
import {
  endCalliperDrag,
  handleCalliperTap,
  startCalliperDrag,
} from './callipers/calliperTouches';
import { panSector, scaleSector } from './cine/zoomActions';

/** Small, because the last correction of a calliper is only a few points. */
const ACTIVATION_DISTANCE = 3;

function createCalliperGesture(session) {
  let followFinger = null;
  const handleMove = ({ x, y }) => followFinger?.({ x, y });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(({ x, y }) => {
      followFinger = startCalliperDrag(session, { x, y });
    })
    .onStart(handleMove)
    .onUpdate(handleMove)
    .onEnd((_, isCompleted) => endCalliperDrag(session, isCompleted));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => handleCalliperTap(session, { x, y }));
  return Gesture.Race(drag, tap);
}

function createZoomGestures(session, panPointerCount) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(panPointerCount)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      panSector(session, { x: changeX, y: changeY }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      scaleSector(session, scaleChange, { x: focalX, y: focalY }),
    );
  return [pan, pinch];
}

/** A pinch zooms the sector. One finger pans it, unless it is measuring; then two do. */
export function createFrozenGestures(session, { mode, isMeasuring }) {
  return Gesture.Simultaneous(
    ...(isMeasuring ? [createCalliperGesture(session)] : []),
    ...(isStripMode(mode)
      ? []
      : createZoomGestures(session, isMeasuring ? 2 : 1)),
  );
}

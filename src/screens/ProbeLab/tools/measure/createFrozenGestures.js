import { Gesture } from 'react-native-gesture-handler';
import { isStripMode } from '../../../../simulator/imaging/modes/modeSettings';
import {
  createCalliperDrag,
  handleCalliperTap,
} from './callipers/calliperTouches';
import { panSector, scaleSector } from './cine/zoomActions';

/** Small, because the last correction of a calliper is only a few points. */
const ACTIVATION_DISTANCE_POINTS = 3;

function createZoomGestures(session, { panPointerCount, onStart }) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(panPointerCount)
    .averageTouches(true)
    .onStart(() => onStart?.())
    .onChange(({ changeX, changeY }) =>
      panSector(session, { x: changeX, y: changeY }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => onStart?.())
    .onChange(({ scaleChange, focalX, focalY }) =>
      scaleSector(session, scaleChange, { x: focalX, y: focalY }),
    );
  return [pan, pinch];
}

function createMeasuringGestures(session, mode) {
  let calliperDrag = null;
  const handleMove = ({ x, y }) => calliperDrag.move({ x, y });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(ACTIVATION_DISTANCE_POINTS)
    .onBegin(({ x, y }) => {
      calliperDrag = createCalliperDrag(session, { x, y });
    })
    .onStart(handleMove)
    .onUpdate(handleMove)
    .onEnd((_, isCompleted) =>
      isCompleted ? calliperDrag.finish() : calliperDrag.cancel(),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => handleCalliperTap(session, { x, y }));
  // The first finger of a pinch may already have begun a calliper.
  const zoomGestures = isStripMode(mode)
    ? []
    : createZoomGestures(session, {
        panPointerCount: 2,
        onStart: () => calliperDrag?.cancel(),
      });
  return Gesture.Race(Gesture.Simultaneous(drag, ...zoomGestures), tap);
}

/** A pinch zooms the sector. One finger pans it, unless it is measuring; then two do. */
export function createFrozenGestures(session, { mode, isMeasuring }) {
  if (isMeasuring) {
    return createMeasuringGestures(session, mode);
  }
  return Gesture.Simultaneous(
    ...createZoomGestures(session, { panPointerCount: 1 }).map(gesture =>
      gesture.enabled(!isStripMode(mode)),
    ),
  );
}

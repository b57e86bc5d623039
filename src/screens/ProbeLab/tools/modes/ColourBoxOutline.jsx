import { Circle } from 'react-native-svg';
import { getColourBoxBounds } from '../../../../simulator/imaging/modes/modeSettings';
import { selectIsFrozen } from '../../session/labSelectors';
import { useLabSelector } from '../../session/LabSessionContext';
import { CURSOR_COLOR, CursorPath, formatPoint } from './CursorPath';
import { getBeamPoint, getGripPoint } from './steering';

const GRIP_RADIUS = 7;

function createOutline(layout, bounds) {
  const { minAngleDeg, maxAngleDeg, minDepthMm, maxDepthMm } = bounds;
  const formatCorner = (angleDeg, rangeMm) =>
    formatPoint(getBeamPoint(layout, angleDeg, rangeMm));
  const createArc = (endAngleDeg, rangeMm, sweepFlag) => {
    const radius = rangeMm * layout.pointsPerMm;
    return `A${radius} ${radius} 0 0 ${sweepFlag} ${formatCorner(
      endAngleDeg,
      rangeMm,
    )}`;
  };
  return [
    `M${formatCorner(minAngleDeg, minDepthMm)}`,
    createArc(maxAngleDeg, minDepthMm, 0),
    `L${formatCorner(maxAngleDeg, maxDepthMm)}`,
    createArc(minAngleDeg, maxDepthMm, 1),
    'Z',
  ].join('');
}

export function ColourBoxOutline({ layout }) {
  const colourBox = useLabSelector(state => state.colourBox);
  const isFrozen = useLabSelector(selectIsFrozen);
  const settings = { colourBox, depthMm: layout.depthMm };
  const grip = getGripPoint(layout, settings);
  return (
    <>
      <CursorPath
        testID="colour-box"
        d={createOutline(layout, getColourBoxBounds(settings))}
        strokeWidth={1}
      />
      {!isFrozen && (
        <Circle
          testID="colour-box-grip"
          cx={grip.x}
          cy={grip.y}
          r={GRIP_RADIUS}
          fill={CURSOR_COLOR}
          stroke="black"
          strokeWidth={2}
        />
      )}
    </>
  );
}

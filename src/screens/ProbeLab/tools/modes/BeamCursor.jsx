import { G } from 'react-native-svg';
import {
  getSampledRange,
  isGatedMode,
} from '../../../../simulator/imaging/modes/modeSettings';
import { useLabSelector } from '../../session/LabSessionContext';
import { CursorPath, formatPoint } from './CursorPath';

// In points.
const GATE_HALF_WIDTH = 6;
/** On a small sector a true-to-scale gate would close into one line. */
const MIN_GATE_HALF_LENGTH = 2.5;
const GATE_CLEARANCE = 4;

const createSegment = (start, end) =>
  `M${formatPoint(start)}L${formatPoint(end)}`;

/** The cursor and its gate, drawn along the central beam and rotated about the apex. */
export function BeamCursor({ layout }) {
  const { apexX, apexY, pointsPerMm, depthMm } = layout;
  const mode = useLabSelector(state => state.mode);
  const cursorAngleDeg = useLabSelector(state => state.cursorAngleDeg);
  const gateDepthMm = useLabSelector(state => state.gateDepthMm);

  const { startMm, endMm } = getSampledRange({ mode, gateDepthMm, depthMm });
  const gateY = (pointsPerMm * (startMm + endMm)) / 2;
  const halfLength = Math.max(
    (pointsPerMm * (endMm - startMm)) / 2,
    MIN_GATE_HALF_LENGTH,
  );
  const endY = pointsPerMm * depthMm;
  const createLine = (fromY, toY) =>
    createSegment({ x: 0, y: fromY }, { x: 0, y: Math.max(fromY, toY) });
  const createBar = y =>
    createSegment({ x: -GATE_HALF_WIDTH, y }, { x: GATE_HALF_WIDTH, y });
  const gap = halfLength + GATE_CLEARANCE;

  const hasGate = isGatedMode(mode);
  return (
    <G transform={`translate(${apexX} ${apexY}) rotate(${-cursorAngleDeg})`}>
      <CursorPath
        testID="beam-cursor"
        d={
          hasGate
            ? createLine(0, gateY - gap) + createLine(gateY + gap, endY)
            : createLine(0, endY)
        }
        strokeWidth={1.5}
        strokeDasharray="1 4"
      />
      {hasGate && (
        <CursorPath
          testID="sample-gate"
          d={createBar(gateY - halfLength) + createBar(gateY + halfLength)}
          strokeWidth={1.75}
        />
      )}
    </G>
  );
}

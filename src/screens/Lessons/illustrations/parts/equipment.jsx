import { G } from 'react-native-svg';
import { createArcPath } from './geometry';
import { Disc, Shape, Stroke } from './marks';

const PROBE_BODY =
  'M-11 -2 L-12 -12 Q-12 -18 -8 -24 Q-6 -36 -7 -47 Q-7 -56 0 -56 Q7 -56 7 -47 Q6 -36 8 -24 Q12 -18 12 -12 L11 -2 Z';

/** A probe with its face at `at`, pointing down at `angleDeg` 0. `isEdgeOn` turns its marker to the viewer. */
export function Probe({
  at,
  angleDeg = 0,
  scale = 1,
  isEdgeOn = false,
  opacity,
}) {
  return (
    <G
      transform={`translate(${at}) rotate(${angleDeg}) scale(${scale})`}
      opacity={opacity}
    >
      <Stroke d="M0 -54 V-66" color="probeEdge" width={4} />
      <G transform={`scale(${isEdgeOn ? 0.72 : 1} 1)`}>
        <Shape
          d={PROBE_BODY}
          color="probe"
          edgeColor="probeEdge"
          edgeWidth={1.2}
        />
        <Shape
          d="M-11 -3 H11 V-1 Q0 2 -11 -1 Z"
          color="probeEdge"
          edgeColor="probeEdge"
          edgeWidth={1.2}
        />
      </G>
      <Disc at={[isEdgeOn ? 0 : 11, -12]} radius={3} color="accent" />
    </G>
  );
}

export function Sector({ apex, radius, halfAngleDeg = 40 }) {
  const arcPath = createArcPath(
    apex,
    radius,
    180 - halfAngleDeg,
    180 + halfAngleDeg,
  );
  return (
    <Shape
      d={`${arcPath} L${apex} Z`}
      color="beam"
      opacity={0.12}
      edgeColor="beam"
      edgeWidth={1}
    />
  );
}

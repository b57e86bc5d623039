import { G } from 'react-native-svg';
import { Probe, Sector } from '../parts/equipment';
import { ArcArrow, Arrow, Label, Stroke } from '../parts/marks';

function ProbeMovements() {
  return (
    <>
      <Stroke d="M160 12 V228 M12 120 H308" color="grid" width={1} />
      {['Slide', 'Rotate', 'Tilt', 'Rock'].map((name, index) => (
        <G
          key={name}
          transform={`translate(${160 * (index % 2)} ${
            120 * Math.floor(index / 2)
          })`}
        >
          <Label at={[12, 18]} text={name} anchor="start" isStrong />
          <Stroke d="M32 74 H144" color="skinEdge" width={3} />
        </G>
      ))}
      <Sector apex={[104, 75]} radius={38} />
      <Probe at={[66, 73]} scale={0.8} opacity={0.3} />
      <Probe at={[104, 73]} scale={0.8} />
      <Arrow from={[44, 88]} to={[82, 88]} isDouble />
      <Sector apex={[248, 75]} radius={38} />
      <Probe at={[248, 73]} scale={0.8} />
      <Stroke
        d="M236 38 C208 44 222 54 248 54 C266 54 276 50 274 44"
        color="accent"
        width={2}
      />
      <Arrow from={[274, 45]} to={[262, 37]} />
      <Stroke d="M88 195 L102 230" color="beam" width={3} opacity={0.35} />
      <Stroke d="M88 195 L74 230" color="beam" width={3} />
      <Probe at={[88, 193]} angleDeg={-22} scale={0.8} opacity={0.3} isEdgeOn />
      <Probe at={[88, 193]} angleDeg={22} scale={0.8} isEdgeOn />
      <ArcArrow center={[88, 193]} radius={62} fromDeg={-22} toDeg={22} />
      <G transform="rotate(20 248 194)">
        <Sector apex={[248, 195]} radius={38} />
      </G>
      <Probe at={[248, 193]} angleDeg={-20} scale={0.8} opacity={0.3} />
      <Probe at={[248, 193]} angleDeg={20} scale={0.8} />
      <ArcArrow center={[248, 193]} radius={62} fromDeg={-22} toDeg={22} />
    </>
  );
}

export const PROBE_MOVEMENTS = {
  id: 'probe-movements',
  description:
    'Four probes. One slides along the skin, one rotates about its own axis, one tilts its plane from side to side, and one rocks within its plane.',
  Drawing: ProbeMovements,
};

import { Probe, Sector } from '../parts/equipment';
import { getClockPoint } from '../parts/geometry';
import { Arrow, Disc, Label, Shape, Stroke } from '../parts/marks';

function PulseEcho() {
  return (
    <>
      <Shape d="M14 72 H130 V228 H14 Z" color="panel" />
      <Stroke d="M14 72 H130" color="skinEdge" width={4} />
      <Stroke d="M22 128 Q72 120 122 128" color="muscle" width={10} />
      <Stroke d="M22 200 Q72 212 122 200" color="muscle" width={10} />
      <Probe at={[72, 71]} scale={0.9} />
      <Stroke
        d="M60 84 Q72 92 84 84 M60 92 Q72 100 84 92 M60 100 Q72 108 84 100"
        color="beam"
        width={2.5}
      />
      <Arrow from={[40, 116]} to={[54, 80]} color="calliper" />
      <Arrow from={[104, 196]} to={[92, 80]} color="calliper" />
      <Label at={[22, 146]} text="Early echo" anchor="start" color="calliper" />
      <Label at={[96, 182]} text="Late echo" anchor="end" color="calliper" />
      <Sector apex={[228, 72]} radius={156} halfAngleDeg={31} />
      {[-24, -16, -8, 0, 8, 16, 24].map(angleDeg => (
        <Stroke
          key={angleDeg}
          d={`M228 72 L${getClockPoint([228, 72], 156, 180 + angleDeg)}`}
          color="beam"
          width={angleDeg === 0 ? 2 : 0.5}
        />
      ))}
      <Stroke
        d="M130 124 H220 M130 205 H220"
        color="muted"
        width={1}
        isDashed
      />
      <Disc at={[228, 124]} radius={5} color="calliper" />
      <Disc at={[228, 205]} radius={5} color="calliper" />
      <Label at={[228, 34]} text={'On the screen:\none line for each pulse'} />
    </>
  );
}

export const PULSE_ECHO = {
  id: 'pulse-echo',
  description:
    'A probe sends a pulse through two walls. The nearer wall returns an early echo and the further one a late echo, drawn as dots at two depths on one line of the sector.',
  Drawing: PulseEcho,
};

import { computePulse } from '../../../../simulator/physiology/periodicCurve';
import { Sector } from '../parts/equipment';
import { createCurvePath } from '../parts/geometry';
import { Label, Shape, Stroke } from '../parts/marks';

function PulsedAndContinuous() {
  return (
    <>
      <Label at={[82, 16]} text="PW: one depth" isStrong />
      <Sector apex={[82, 32]} radius={100} />
      <Stroke d="M82 32 V132" color="accent" isDashed />
      <Stroke d="M73 90 h18 M73 99 h18" color="calliper" width={3} />
      <Label at={[96, 94]} text="Gate" anchor="start" color="calliper" />
      <Label at={[238, 16]} text="CW: the whole line" isStrong />
      <Sector apex={[238, 32]} radius={100} />
      <Stroke d="M238 34 V130" color="calliper" width={4} />
      <Stroke d="M18 150 H146 M174 150 H302" color="muted" />
      {[34, 92].map(left => (
        <Stroke
          key={left}
          d={createCurvePath(
            { left, width: 38, baseline: 151, height: -34 },
            fraction => computePulse(0, 0.4, 1, fraction),
          )}
          color="beam"
          width={4}
        />
      ))}
      {[190, 248].map(left => (
        <Shape
          key={left}
          d={createCurvePath(
            { left, width: 38, baseline: 151, height: -62 },
            fraction => computePulse(0, 0.45, 1, fraction),
          )}
          color="beam"
          opacity={0.8}
        />
      ))}
      <Label at={[82, 226]} text="One speed: hollow" color="muted" />
      <Label at={[238, 226]} text="Every speed: filled" color="muted" />
    </>
  );
}

export const PULSED_AND_CONTINUOUS = {
  id: 'pulsed-and-continuous',
  description:
    'Pulsed wave listens at one gate and gives a hollow trace. Continuous wave listens along the whole line and gives a taller, filled trace.',
  Drawing: PulsedAndContinuous,
};

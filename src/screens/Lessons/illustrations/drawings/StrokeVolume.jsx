import { computePulse } from '../../../../simulator/physiology/periodicCurve';
import { createCurvePath } from '../parts/geometry';
import { Arrow, Envelope, Label, Shape, Stroke } from '../parts/marks';

function StrokeVolume() {
  return (
    <>
      <Stroke d="M84 22 H236" color="muted" />
      <Envelope
        d={createCurvePath(
          { left: 116, width: 88, baseline: 22, height: -62 },
          fraction => computePulse(0, 0.38, 1, fraction),
        )}
      />
      <Label at={[154, 46]} text="VTI" isStrong />
      <Arrow from={[156, 90]} to={[156, 108]} color="muted" />
      <Shape
        d="M72 136 H252 a14 32 0 0 1 0 64 H72 Z"
        color="muscle"
        opacity={0.55}
        edgeColor="valve"
      />
      <Shape
        d="M72 136 a14 32 0 0 0 0 64 a14 32 0 0 0 0 -64 Z"
        color="blood"
        edgeColor="calliper"
        edgeWidth={2.5}
      />
      <Arrow from={[74, 122]} to={[250, 122]} isDouble />
      <Label at={[172, 168]} text="Stroke volume" isStrong />
      <Label
        at={[8, 160]}
        text={'LVOT\narea'}
        anchor="start"
        color="calliper"
        isStrong
      />
      <Label
        at={[168, 106]}
        text="Distance in one beat"
        anchor="start"
        color="accent"
      />
      <Label at={[160, 222]} text="Area × distance = volume" color="muted" />
    </>
  );
}

export const STROKE_VOLUME = {
  id: 'stroke-volume',
  description:
    'The area of the LVOT trace is the VTI, which is the length of a cylinder of blood. The cylinder’s cross-section is the LVOT area, and its volume is the stroke volume.',
  Drawing: StrokeVolume,
};

import { Arrow, Disc, Envelope, Label, Stroke } from '../parts/marks';

function PressureHalfTime() {
  return (
    <>
      <Stroke d="M10 196 H310" color="muted" />
      <Envelope d="M18 196 L32 134 L56 196 H64 L74 158 L86 196" />
      <Envelope d="M122 196 L132 56 L268 116 L282 84 L298 196" />
      <Stroke d="M132 56 L268 116" color="calliper" width={3} />
      <Stroke d="M132 56 V196 M225 97 V196" color="calliper" isDashed />
      <Disc at={[132, 56]} radius={4.5} color="calliper" />
      <Disc at={[225, 97]} radius={4.5} color="calliper" />
      <Arrow from={[134, 168]} to={[223, 168]} color="calliper" isDouble />
      <Label at={[178, 152]} text="Half-time" isStrong />
      <Label at={[132, 40]} text="Peak" color="calliper" />
      <Label
        at={[232, 68]}
        text="71% of peak"
        color="calliper"
        leader="M228 78 L226 90"
      />
      <Label at={[52, 216]} text="Normal" isStrong />
      <Label at={[210, 216]} text="Mitral stenosis" isStrong />
    </>
  );
}

export const PRESSURE_HALF_TIME = {
  id: 'pressure-half-time',
  description:
    'A normal E wave falls steeply. In mitral stenosis it is taller and falls slowly. Pressure half-time runs from the peak to 71 per cent of the peak velocity.',
  Drawing: PressureHalfTime,
};

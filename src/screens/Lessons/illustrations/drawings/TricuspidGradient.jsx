import { G } from 'react-native-svg';
import { computePulse } from '../../../../simulator/physiology/periodicCurve';
import { FourChambers } from '../parts/anatomy';
import { createCurvePath } from '../parts/geometry';
import { Arrow, Envelope, Label, Shape, Stroke } from '../parts/marks';

function TricuspidGradient() {
  return (
    <>
      <G transform="translate(-100 -24) scale(1.2)">
        <FourChambers />
      </G>
      <Shape
        d="M58 124 C44 156 40 192 56 196 C74 192 72 156 58 124 Z"
        color="beam"
        opacity={0.75}
      />
      <Arrow from={[58, 112]} to={[57, 176]} color="ink" />
      <Label at={[66, 96]} text="RV" isStrong />
      <Label at={[58, 206]} text="RA" isStrong />
      <Stroke d="M186 52 H310" color="muted" />
      <Envelope
        d={createCurvePath(
          { left: 208, width: 80, baseline: 52, height: -98 },
          fraction => Math.sqrt(computePulse(0, 0.5, 1, fraction)),
        )}
      />
      <Stroke d="M248 143 v14 m-7 -7 h14" color="calliper" width={2.5} />
      <Label at={[248, 36]} text="CW in systole" color="muted" />
      <Label at={[248, 170]} text="Peak velocity, v" color="calliper" />
      <Label at={[248, 204]} text="RV − RA = 4 × v²" isStrong />
    </>
  );
}

export const TRICUSPID_GRADIENT = {
  id: 'tricuspid-gradient',
  description:
    'A jet leaks from the right ventricle through the closed tricuspid valve into the right atrium. Its peak velocity on the CW trace gives the pressure difference.',
  Drawing: TricuspidGradient,
};

import { G } from 'react-native-svg';
import { MathUtils } from 'three';
import { computePulse } from '../../../../simulator/physiology/periodicCurve';
import { Probe } from '../parts/equipment';
import { createCurvePath } from '../parts/geometry';
import { Arrow, Envelope, Label, Shape, Stroke } from '../parts/marks';

function DopplerAngle() {
  return (
    <>
      {[0, 60, 90].map((angleDeg, index) => {
        const share = Math.cos(MathUtils.degToRad(angleDeg));
        return (
          <G key={angleDeg} transform={`translate(${56 + 104 * index} 0)`}>
            <G transform={`translate(0 104) rotate(${-angleDeg})`}>
              <Shape d="M-14 -40 H14 V40 H-14 Z" color="blood" />
              <Stroke d="M-15 -40 V40 M15 -40 V40" color="muscle" width={4} />
              <Arrow from={[0, -26]} to={[0, 28]} color="ink" width={3} />
            </G>
            <Stroke d="M0 50 V150" color="accent" isDashed />
            <Probe at={[0, 50]} scale={0.62} />
            <Label
              at={[16, 30]}
              text={`${angleDeg}°`}
              anchor="start"
              isStrong
            />
            <Stroke d="M-38 164 H38" color="muted" />
            <Envelope
              d={createCurvePath(
                { left: -22, width: 44, baseline: 164, height: -46 * share },
                fraction => computePulse(0, 0.4, 1, fraction),
              )}
            />
            <Label at={[0, 226]} text={`Reads ${Math.round(100 * share)}%`} />
          </G>
        );
      })}
    </>
  );
}

export const DOPPLER_ANGLE = {
  id: 'doppler-angle',
  description:
    'Three beams meet the same flow. At 0 degrees the scanner reads all of the velocity, at 60 degrees half, and at 90 degrees none.',
  Drawing: DopplerAngle,
};

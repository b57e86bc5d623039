import { G } from 'react-native-svg';
import { Chamber } from '../parts/anatomy';
import { Sector } from '../parts/equipment';
import { Arrow, Disc, Label, Shape } from '../parts/marks';

function OrientationConventions() {
  return (
    <>
      {[
        { x: 82, side: 1, name: 'Cardiology' },
        { x: 238, side: -1, name: 'Radiology' },
      ].map(({ x, side, name }) => (
        <G key={name} transform={`translate(${x} 0)`}>
          <Label at={[0, 26]} text={name} isStrong />
          <G transform={`scale(${side} 1)`}>
            <Sector apex={[0, 52]} radius={130} halfAngleDeg={34} />
            <Shape d="M-10 70 H10 L26 96 Q14 124 -46 126 Z" color="liver" />
            <Chamber
              color="vein"
              wallWidth={2}
              d="M-54 136 Q-10 138 18 128 C22 106 52 116 54 138 C54 160 26 162 18 146 Q-10 154 -58 150 Z"
            />
            <Disc at={[20, 54]} radius={5} color="accent" />
            <Arrow from={[-30, 200]} to={[30, 200]} />
          </G>
          <Label at={[side * 36, 138]} text="RA" />
          <Label at={[0, 218]} text="Towards the head" color="muted" />
        </G>
      ))}
    </>
  );
}

export const ORIENTATION_CONVENTIONS = {
  id: 'orientation-conventions',
  description:
    'The same vein and right atrium in two sectors. In cardiology the dot and the head are on the right; in radiology they are on the left.',
  Drawing: OrientationConventions,
};

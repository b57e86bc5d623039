import { G } from 'react-native-svg';
import { FourChambers } from '../parts/anatomy';
import { Probe } from '../parts/equipment';
import { Label, Stroke } from '../parts/marks';

function Dropout() {
  return (
    <>
      <G transform="translate(-12 18)">
        <FourChambers />
        <Stroke d="M160 164 V178" color="ground" width={13} />
        {[36, 44, 52, 60].map((y, index) => (
          <Stroke
            key={y}
            d={`M${170 - 3 * index} ${y} Q185 ${y + 6} ${200 + 3 * index} ${y}`}
            color="muted"
            width={6}
            opacity={0.6 - 0.13 * index}
          />
        ))}
      </G>
      <Stroke d="M172 30 L147 212" color="accent" isDashed />
      <Probe at={[172, 30]} scale={0.44} />
      <Label
        at={[312, 56]}
        text={'Clutter:\na false mass'}
        anchor="end"
        color="calliper"
        isStrong
        leader="M256 58 L190 66"
      />
      <Label
        at={[8, 204]}
        text={'Dropout:\na false hole'}
        anchor="start"
        color="calliper"
        isStrong
        leader="M66 203 L142 190"
      />
    </>
  );
}

export const DROPOUT = {
  id: 'dropout',
  description:
    'The 4-chamber view with two artefacts: a false gap in the middle of the atrial septum, which lies along the beam, and a haze over the apex, near the probe.',
  Drawing: Dropout,
};

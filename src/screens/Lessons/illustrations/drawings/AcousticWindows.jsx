import { G } from 'react-native-svg';
import { Torso } from '../parts/anatomy';
import { Disc, Label, Tag } from '../parts/marks';

function AcousticWindows() {
  return (
    <>
      <Torso />
      {[
        { name: 'Parasternal', at: [178, 98], labelAt: [230, 80] },
        { name: 'Apical', at: [208, 148], labelAt: [250, 166] },
        { name: 'Subcostal', at: [160, 174], labelAt: [160, 200] },
        { name: 'Suprasternal', at: [160, 36], labelAt: [228, 18] },
      ].map(({ name, at, labelAt }, index) => (
        <G key={name}>
          <Disc at={at} radius={17} color="beam" opacity={0.3} />
          <Disc at={at} radius={11} color="accent" />
          <Label at={at} text={String(index + 1)} color="ground" isStrong />
          <Tag at={labelAt} text={name} />
        </G>
      ))}
    </>
  );
}

export const WINDOWS = {
  id: 'windows',
  description:
    'The chest with four numbered windows: parasternal at the left edge of the sternum, apical over the apex, subcostal below the xiphisternum, and suprasternal in the notch.',
  Drawing: AcousticWindows,
};

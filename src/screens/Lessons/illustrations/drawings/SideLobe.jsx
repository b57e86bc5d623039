import { G } from 'react-native-svg';
import { Probe, Sector } from '../parts/equipment';
import { createArcPath, getClockPoint } from '../parts/geometry';
import { Disc, Label, Shape, Stroke } from '../parts/marks';

function SideLobe() {
  return (
    <>
      <Sector apex={[160, 44]} radius={188} />
      <Shape
        d="M160 46 C146 140 148 222 160 226 C172 222 174 140 160 46 Z"
        color="beam"
        opacity={0.55}
      />
      {[-22, 22].map(angleDeg => (
        <G key={angleDeg} transform={`rotate(${angleDeg} 160 44)`}>
          <Shape
            d="M160 46 C153 110 154 160 160 164 C166 160 167 110 160 46 Z"
            color="beam"
            opacity={0.25}
          />
        </G>
      ))}
      <Probe at={[160, 44]} scale={0.6} />
      <Stroke
        d={createArcPath([160, 44], 118, 144, 186)}
        color="calliper"
        width={5}
        opacity={0.7}
      />
      <Disc at={getClockPoint([160, 44], 118, 158)} radius={8} color="ink" />
      <Label
        at={[310, 96]}
        text="Calcium"
        anchor="end"
        isStrong
        leader="M262 102 L212 146"
      />
      <Label
        at={[10, 96]}
        text="Side lobe"
        anchor="start"
        color="accent"
        leader="M66 100 L128 118"
      />
      <Label
        at={[10, 220]}
        text="False arc"
        anchor="start"
        color="calliper"
        isStrong
        leader="M68 214 L146 166"
      />
      <Label
        at={[310, 226]}
        text="Main beam"
        anchor="end"
        color="accent"
        leader="M242 224 L170 206"
      />
    </>
  );
}

export const SIDE_LOBE = {
  id: 'side-lobe',
  description:
    'A weak side lobe hits a bright piece of calcium. Its echo is drawn on the main beam, smearing the calcium into an arc at the same depth.',
  Drawing: SideLobe,
};

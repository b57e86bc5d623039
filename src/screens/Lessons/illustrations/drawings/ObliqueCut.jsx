import { G } from 'react-native-svg';
import { Calliper, Disc, Label, Shape, Stroke } from '../parts/marks';

function ObliqueCut() {
  return (
    <>
      <Shape d="M16 40 H304 V100 H16 Z" color="blood" />
      <Stroke d="M16 40 H304 M16 100 H304" color="muscle" width={10} />
      <Stroke d="M86 18 V122" color="good" width={2.5} />
      <Stroke d="M178 18 L282 122" color="calliper" width={2.5} />
      <Disc
        at={[86, 170]}
        radius={30}
        color="blood"
        edgeColor="muscle"
        edgeWidth={10}
      />
      <G transform="translate(230 170) scale(1.41 1)">
        <Disc
          at={[0, 0]}
          radius={30}
          color="blood"
          edgeColor="muscle"
          edgeWidth={10}
        />
      </G>
      <Calliper from={[61, 170]} to={[111, 170]} color="good" />
      <Calliper from={[195, 170]} to={[265, 170]} />
      <Label at={[86, 222]} text="Square on: true" color="good" isStrong />
      <Label
        at={[230, 222]}
        text="Slanted: too wide"
        color="calliper"
        isStrong
      />
    </>
  );
}

export const OBLIQUE_CUT = {
  id: 'oblique-cut',
  description:
    'A tube cut square on gives a circle. Cut on the slant, it gives a longer oval.',
  Drawing: ObliqueCut,
};

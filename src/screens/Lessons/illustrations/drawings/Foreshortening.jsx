import { G } from 'react-native-svg';
import { Chamber, Leaflets } from '../parts/anatomy';
import { Probe } from '../parts/equipment';
import { Label, Shape, Stroke } from '../parts/marks';

function Foreshortening() {
  return (
    <>
      <G transform="rotate(-14 160 130)">
        <Chamber
          wallWidth={4}
          d="M250 112 C290 98 304 124 302 144 C302 172 278 184 250 172 Z"
        />
        <Stroke
          color="muscle"
          width={20}
          d="M246 108 C180 98 110 108 78 134 C72 140 72 144 78 150 C110 176 180 186 246 176"
        />
        <Shape
          color="blood"
          d="M256 112 C180 96 110 108 74 134 C68 140 68 144 74 150 C110 176 180 188 256 172 Z"
        />
        <Leaflets d="M254 112 Q250 130 240 141 M254 172 Q250 154 240 143" />
        <Stroke d="M56 142 H298" color="good" width={2.5} />
        <Stroke d="M74 80 L296 157" color="calliper" width={2.5} isDashed />
        <Probe at={[56, 142]} angleDeg={-90} scale={0.7} isEdgeOn />
        <Probe at={[74, 80]} angleDeg={-71} scale={0.7} isEdgeOn />
      </G>
      <Label
        at={[14, 30]}
        text={'A space too high:\nin through the wall'}
        anchor="start"
        color="calliper"
        isStrong
      />
      <Label
        at={[14, 208]}
        text={'On the apex:\nthe full length'}
        anchor="start"
        color="good"
        isStrong
      />
    </>
  );
}

export const FORESHORTENING = {
  id: 'foreshortening',
  description:
    'The ventricle from the side. A plane from the true apex runs its whole length. A plane from one space higher enters through the wall and cuts a shorter length.',
  Drawing: Foreshortening,
};

import { Probe } from '../parts/equipment';
import { Arrow, Label, Shape, Stroke } from '../parts/marks';

function TailAndBeam() {
  return (
    <>
      <Shape d="M0 124 H320 V240 H0 Z" color="skin" opacity={0.45} />
      <Stroke d="M0 124 H320" color="skinEdge" width={3} />
      <Stroke d="M160 126 V226" color="beam" width={4} opacity={0.3} />
      <Stroke d="M160 126 L226 204" color="beam" width={4} />
      <Probe at={[160, 123]} scale={1.4} opacity={0.3} isEdgeOn />
      <Probe at={[160, 123]} angleDeg={-40} scale={1.4} isEdgeOn />
      <Arrow from={[144, 24]} to={[104, 38]} color="calliper" />
      <Label
        at={[12, 76]}
        text={'Tail towards\nthe feet'}
        anchor="start"
        color="calliper"
        isStrong
      />
      <Arrow from={[170, 222]} to={[212, 208]} />
      <Label
        at={[308, 158]}
        text={'Beam towards\nthe head'}
        anchor="end"
        isStrong
      />
      <Label at={[12, 224]} text="← Feet" anchor="start" />
      <Label at={[308, 224]} text="Head →" anchor="end" />
    </>
  );
}

export const TAIL_AND_BEAM = {
  id: 'tail-and-beam',
  description:
    'A probe pivots on the skin. As its tail is lowered towards the feet, its beam swings towards the head.',
  Drawing: TailAndBeam,
};

import { Arrow, Label, Shape, Stroke } from '../parts/marks';

function Continuity() {
  return (
    <>
      <Shape d="M8 66 H312 V158 H8 Z" color="blood" />
      <Stroke d="M8 64 H312 M8 160 H312" color="muscle" width={8} />
      <Stroke
        d="M108 68 Q114 90 130 95 M108 156 Q114 134 130 129"
        color="valve"
        width={8}
      />
      <Shape
        d="M40 72 H78 a9 40 0 0 1 0 80 H40 a9 40 0 0 1 0 -80 a9 40 0 0 1 0 80"
        color="accent"
        opacity={0.25}
        edgeColor="accent"
      />
      <Shape
        d="M138 96 H294 a4 16 0 0 1 0 32 H138 a4 16 0 0 1 0 -32 a4 16 0 0 1 0 32"
        color="calliper"
        opacity={0.25}
        edgeColor="calliper"
      />
      <Arrow from={[56, 112]} to={[78, 112]} />
      <Arrow from={[152, 112]} to={[284, 112]} color="calliper" />
      <Label
        at={[60, 28]}
        text={'LVOT:\nwide and slow'}
        color="accent"
        isStrong
      />
      <Label
        at={[216, 28]}
        text={'Valve:\nnarrow and fast'}
        color="calliper"
        isStrong
      />
      <Label at={[62, 190]} text={'LVOT area\n× LVOT VTI'} color="accent" />
      <Label at={[138, 197]} text="=" isStrong />
      <Label
        at={[216, 190]}
        text={'Valve area\n× valve VTI'}
        color="calliper"
      />
    </>
  );
}

export const CONTINUITY = {
  id: 'continuity',
  description:
    'The same volume of blood is a short, wide cylinder in the outflow tract and a long, thin one beyond the narrowed valve.',
  Drawing: Continuity,
};

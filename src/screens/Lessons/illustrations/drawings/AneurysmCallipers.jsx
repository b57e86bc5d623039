import { Calliper, Label, Shape } from '../parts/marks';

function AneurysmCallipers() {
  return (
    <>
      <Shape
        d="M-4 98 H60 C96 98 104 48 160 48 S224 98 260 98 H324 V142 H260 C224 142 216 184 160 184 S96 142 60 142 H-4 Z"
        color="grid"
        edgeColor="muscle"
        edgeWidth={7}
      />
      <Shape
        d="M-4 102 H70 Q160 92 250 102 H324 V138 H250 Q160 152 70 138 H-4 Z"
        color="blood"
      />
      <Calliper from={[160, 44]} to={[160, 188]} color="good" />
      <Calliper from={[206, 99]} to={[206, 143]} />
      <Label
        at={[160, 24]}
        text="Outer wall to outer wall"
        color="good"
        isStrong
      />
      <Label
        at={[310, 204]}
        text={'The channel alone\nlooks normal'}
        anchor="end"
        color="calliper"
        leader="M250 194 L212 148"
      />
      <Label
        at={[12, 204]}
        text="Thrombus"
        anchor="start"
        leader="M72 198 L134 164"
      />
    </>
  );
}

export const ANEURYSM_CALLIPERS = {
  id: 'aneurysm-callipers',
  description:
    'An aneurysm lined with thrombus. The open channel is of normal width, and the correct measurement runs from outer wall to outer wall.',
  Drawing: AneurysmCallipers,
};

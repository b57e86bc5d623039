import { Probe } from '../parts/equipment';
import { Disc, Label, Shape, Stroke } from '../parts/marks';

function AortaAndIvc() {
  return (
    <>
      <Shape
        d="M6 240 C0 110 60 56 160 56 S320 110 314 240 Z"
        color="skin"
        opacity={0.4}
        edgeColor="skinEdge"
      />
      <Shape
        d="M24 214 C20 110 80 70 160 70 C200 70 230 80 240 94 C210 118 170 120 146 136 C130 160 96 176 84 204 C70 230 28 236 24 214 Z"
        color="liver"
      />
      <Disc at={[162, 206]} radius={28} color="bone" edgeColor="skinEdge" />
      <Shape
        d="M100 164 C102 148 142 142 144 158 C144 174 100 180 100 164 Z"
        color="vein"
        edgeColor="accent"
      />
      <Disc
        at={[182, 160]}
        radius={16}
        color="blood"
        edgeColor="towards"
        edgeWidth={4}
      />
      <Stroke
        d="M160 58 L124 156 M160 58 L181 154"
        color="beam"
        width={2}
        isDashed
      />
      <Probe at={[160, 56]} scale={0.78} isEdgeOn />
      <Label at={[122, 192]} text="IVC" anchor="end" isStrong />
      <Label at={[206, 160]} text="Aorta" anchor="start" isStrong />
      <Label at={[78, 130]} text="Liver" />
      <Label at={[198, 214]} text="Spine" anchor="start" />
      <Label
        at={[10, 20]}
        text="Patient’s right"
        anchor="start"
        color="muted"
      />
      <Label at={[310, 20]} text="Patient’s left" anchor="end" color="muted" />
    </>
  );
}

export const AORTA_AND_IVC = {
  id: 'aorta-and-ivc',
  description:
    'The upper abdomen in cross-section. The oval, thin-walled IVC lies against the liver on the patient’s right. The round, thick-walled aorta lies on the spine, on the patient’s left.',
  Drawing: AortaAndIvc,
};

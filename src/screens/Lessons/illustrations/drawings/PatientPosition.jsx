import { Limb } from '../parts/anatomy';
import { Disc, Label, Shape, Stroke } from '../parts/marks';

function PatientPosition() {
  return (
    <>
      <Stroke d="M16 176 H304" color="grid" width={14} />
      <Stroke d="M48 184 V204 M272 184 V204" color="grid" width={6} />
      <Stroke d="M258 158 H296" color="panel" width={22} />
      <Stroke d="M118 150 L70 156 L22 156" color="cloth" width={26} />
      <Stroke d="M118 122 L72 138 L24 130" color="cloth" width={28} />
      <Limb d="M218 157 L284 154 L293 118" width={16} />
      <Limb d="M226 126 H254" width={20} />
      <Shape
        d="M124 106 C150 114 176 98 210 94 C224 94 228 108 238 116 V136 C228 144 228 168 210 168 C180 168 150 160 124 168 Z"
        color="skin"
        edgeColor="skinEdge"
      />
      <Shape d="M126 105 Q110 102 100 114 V168 H126 Z" color="cloth" />
      <Disc at={[264, 124]} radius={21} color="skin" edgeColor="skinEdge" />
      <Shape
        d="M262 103 A21 21 0 1 1 262 145 Q284 132 272 116 Q270 108 262 103 Z"
        color="probeEdge"
      />
      <Stroke
        d="M264 114 q-2 3 0 6 M264 128 q-2 3 0 6 M253 120 q-3 4 0 8"
        color="skinEdge"
      />
      <Limb d="M212 102 L166 98 L120 106" width={15} />
      <Shape
        d="M208 128 C214 140 202 152 188 157 C178 160 174 154 176 146 C178 132 196 120 208 128 Z"
        color="muscle"
        edgeColor="valve"
        edgeWidth={1}
      />
      <Label
        at={[250, 40]}
        text={'Left arm up:\nribs spread'}
        leader="M268 66 L290 102"
      />
      <Label at={[96, 56]} text="On the left side" isStrong />
      <Label
        at={[160, 222]}
        text="The heart falls against the chest wall"
        leader="M184 212 L188 160"
      />
    </>
  );
}

export const PATIENT_POSITION = {
  id: 'patient-position',
  description:
    'A patient lies on their left side facing you, with the left arm raised under the head, the right arm along the body, and the knees bent.',
  Drawing: PatientPosition,
};

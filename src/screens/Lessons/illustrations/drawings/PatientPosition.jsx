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
      <Limb d="M222 156 L286 152 L294 112" width={17} />
      <Limb d="M226 126 H254" width={20} />
      <Shape
        d="M124 106 C150 114 176 96 214 92 C232 92 236 110 236 126 C236 150 234 168 214 168 H124 Z"
        color="skin"
        edgeColor="skinEdge"
      />
      <Shape d="M126 105 Q110 102 100 114 V168 H126 Z" color="cloth" />
      <Disc at={[264, 124]} radius={21} color="skin" edgeColor="skinEdge" />
      <Shape
        d="M266 103 A21 21 0 0 1 266 145 Q282 124 266 103 Z"
        color="probeEdge"
      />
      <Limb d="M216 98 L166 98 L118 102" width={16} />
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

import { Label, Shape, Stroke } from '../parts/marks';

function CardiacCycle() {
  return (
    <>
      <Shape d="M84 30 H172 V228 H84 Z" color="beam" opacity={0.12} />
      <Label at={[128, 18]} text="Systole" color="accent" isStrong />
      <Label at={[240, 18]} text="Diastole" isStrong />
      <Label at={[8, 66]} text="ECG" anchor="start" color="muted" />
      <Stroke
        color="good"
        width={2}
        d="M66 70 H82 l3 5 l5 -38 l5 42 l3 -9 H128 C140 70 144 54 152 54 S162 70 172 70 H266 q9 -14 18 0 H310"
      />
      <Label at={[114, 44]} text="QRS" color="muted" />
      <Label at={[152, 43]} text="T" color="muted" />
      <Label at={[275, 51]} text="P" color="muted" />
      <Label at={[8, 118]} text={'LV\nvolume'} anchor="start" color="muted" />
      <Stroke
        color="towards"
        width={2.5}
        d="M66 102 H98 C120 104 128 158 170 160 H186 C200 158 204 122 228 119 L276 116 C288 115 290 102 310 102"
      />
      <Label at={[216, 146]} text="E" isStrong />
      <Label at={[296, 124]} text="A" isStrong />
      <Label at={[8, 187]} text="Aortic" anchor="start" color="muted" />
      <Label at={[8, 213]} text="Mitral" anchor="start" color="muted" />
      <Stroke d="M66 187 H310 M66 213 H310" color="grid" />
      <Stroke d="M107 187 H163 M195 213 H302" color="muscle" width={18} />
      <Label at={[135, 187]} text="open" />
      <Label at={[248, 213]} text="open" />
    </>
  );
}

export const CARDIAC_CYCLE = {
  id: 'cardiac-cycle',
  description:
    'One heartbeat. The ventricle empties between the QRS and the end of the T wave, then fills in an early wave and an atrial wave. The aortic valve is open in systole and the mitral valve in diastole.',
  Drawing: CardiacCycle,
};

import { Limb } from '../parts/anatomy';
import { Probe } from '../parts/equipment';
import { Label, Shape, Stroke } from '../parts/marks';

function Grip() {
  return (
    <>
      <Shape
        d="M-2 200 Q160 186 322 200 V242 H-2 Z"
        color="skin"
        opacity={0.5}
        edgeColor="skinEdge"
      />
      <Limb d="M214 168 L176 162 L166 184" width={18} />
      <Limb d="M204 146 L156 144 L144 180" width={19} />
      <Limb d="M198 122 L140 124 L122 166" width={20} />
      <Shape
        d="M184 88 C208 84 236 104 262 116 L324 104 V164 L268 176 C252 194 214 196 192 190 C170 160 168 116 184 88 Z"
        color="skin"
        edgeColor="skinEdge"
      />
      <Limb d="M192 99 L140 92 L108 122 L98 156" width={20} />
      <Shape d="M176 89 C206 82 236 106 258 116 L200 130 Z" color="skin" />
      <Stroke d="M168 66 Q186 24 250 22 T324 6" color="probeEdge" width={8} />
      <Probe at={[106, 190]} angleDeg={27} scale={2.1} />
      <Limb d="M226 158 L176 142 L134 148" width={24} />
      <Shape d="M206 126 L262 124 V172 L214 178 Z" color="skin" />
      <Label
        at={[12, 40]}
        text={'Like a pen,\nclose to the face'}
        anchor="start"
        leader="M60 68 L92 122"
      />
      <Stroke d="M172 196 H250" color="accent" width={4} />
      <Label at={[211, 218]} text="Rest your hand on the chest" isStrong />
    </>
  );
}

export const GRIP = {
  id: 'grip',
  description:
    'A hand holds the probe low down like a pen, with the side of the hand resting on the patient’s chest.',
  Drawing: Grip,
};

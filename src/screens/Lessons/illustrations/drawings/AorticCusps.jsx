import { Chamber, Leaflets } from '../parts/anatomy';
import { Disc, Label } from '../parts/marks';

function AorticCusps() {
  return (
    <>
      <Chamber
        wallWidth={4}
        d="M134 160 C160 160 204 160 222 176 C234 206 200 228 164 226 C134 226 116 214 110 200 Z"
      />
      <Chamber
        color="vein"
        wallWidth={4}
        d="M70 86 C90 30 170 6 226 40 C256 62 268 110 266 160 H234 C232 110 214 72 164 66 C130 68 112 96 112 124 C112 140 120 148 128 156 L104 196 C54 190 46 130 70 86 Z"
      />
      <Disc
        at={[166, 116]}
        radius={47}
        color="blood"
        edgeColor="muscle"
        edgeWidth={7}
      />
      <Leaflets d="M128 93 Q148 112 166 118 Q184 112 204 93 M166 118 V160 M70 86 L92 88 M116 100 L96 90 M226 42 L226 62 M208 78 L224 66" />
      <Label at={[166, 92]} text="Right" isStrong />
      <Label at={[144, 132]} text="Non" isStrong />
      <Label at={[188, 132]} text="Left" isStrong />
      <Label at={[156, 46]} text="RVOT" />
      <Label at={[84, 142]} text="RA" />
      <Label at={[174, 198]} text="LA" />
      <Label at={[248, 132]} text="PA" />
      <Label
        at={[12, 222]}
        text="Atrial septum"
        anchor="start"
        leader="M94 216 L112 188"
      />
    </>
  );
}

export const AORTIC_CUSPS = {
  id: 'aortic-cusps',
  description:
    'The closed aortic valve in short axis, shaped like a Y. The right coronary cusp faces the right ventricle, the non-coronary cusp faces the atrial septum, and the left coronary cusp is on screen right.',
  Drawing: AorticCusps,
};

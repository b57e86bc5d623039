import { Rect } from 'react-native-svg';
import { Probe, Sector } from '../parts/equipment';
import { Arrow, Label, Stroke } from '../parts/marks';

// A scanner's velocity map, which is the same in both themes.
const COLOUR_BAR = [
  '#fde047',
  '#fb923c',
  '#ef4444',
  '#991b1b',
  '#0b0b0f',
  '#1e3a8a',
  '#2563eb',
  '#38bdf8',
  '#a5f3fc',
];

function ColourMap() {
  return (
    <>
      <Sector apex={[118, 46]} radius={172} halfAngleDeg={38} />
      <Probe at={[118, 46]} scale={0.6} />
      <Stroke d="M82 184 L98 122" color="towards" width={28} />
      <Arrow from={[82, 184]} to={[98, 122]} color="ground" width={3} />
      <Stroke d="M138 122 L154 184" color="beam" width={28} />
      <Arrow from={[138, 122]} to={[154, 184]} color="ground" width={3} />
      <Label at={[64, 228]} text="Red: towards" color="towards" isStrong />
      <Label at={[170, 228]} text="Blue: away" color="accent" isStrong />
      {COLOUR_BAR.map((fill, index) => (
        <Rect
          key={fill}
          x={236}
          y={40 + 18 * index}
          width={18}
          height={18.5}
          fill={fill}
        />
      ))}
      <Label at={[260, 48]} text={'Fast,\ntowards'} anchor="start" />
      <Label at={[260, 121]} text="Zero" anchor="start" />
      <Label at={[260, 178]} text={'Fast,\naway'} anchor="start" />
    </>
  );
}

export const COLOUR_MAP = {
  id: 'colour-map',
  description:
    'In a sector, flow towards the probe is red and flow away from it is blue. A colour bar runs from fast towards at the top, through black at zero, to fast away at the bottom.',
  Drawing: ColourMap,
};

import { G } from 'react-native-svg';
import { Chamber, Leaflets } from '../parts/anatomy';
import { Disc, Label, Shape, Stroke } from '../parts/marks';

function ShortAxisLevels() {
  return (
    <>
      <Chamber
        wallWidth={4}
        d="M256 44 C300 30 312 56 310 74 C310 104 284 114 256 102 Z"
      />
      <Stroke
        color="muscle"
        width={22}
        d="M250 40 C170 30 70 40 34 66 C28 72 28 74 34 80 C70 106 170 116 250 106"
      />
      <Shape
        color="blood"
        d="M262 44 C170 28 70 40 34 66 C28 72 28 74 34 80 C70 106 170 118 262 102 Z"
      />
      <Stroke d="M128 102 L172 92 M128 44 L172 54" color="muscle" width={14} />
      <Stroke d="M178 92 L228 84 M178 54 L228 62" color="valve" width={0.8} />
      <Leaflets d="M260 44 Q244 58 226 62 M260 102 Q244 88 226 84" />
      {[
        { x: 72, name: 'Apical', radius: 20 },
        { x: 156, name: 'Papillary', radius: 29 },
        { x: 242, name: 'Mitral', radius: 32 },
      ].map(({ x, name, radius }) => (
        <G key={name}>
          <Stroke
            d={`M${x} 16 V${168 - radius}`}
            color="accent"
            width={2}
            isDashed
          />
          <Disc
            at={[x, 176]}
            radius={radius}
            color="blood"
            edgeColor="muscle"
            edgeWidth={10}
          />
          <Label at={[x, 226]} text={name} isStrong />
        </G>
      ))}
      <Disc at={[140, 188]} radius={7} color="muscle" />
      <Disc at={[173, 186]} radius={7} color="muscle" />
      <Leaflets d="M220 180 Q242 152 264 180 Q242 202 220 180" />
    </>
  );
}

export const SHORT_AXIS_LEVELS = {
  id: 'short-axis-levels',
  description:
    'The left ventricle from the side, cut at three levels. The apical slice is a small ring, the papillary slice has two muscles, and the mitral slice has two leaflets.',
  Drawing: ShortAxisLevels,
};

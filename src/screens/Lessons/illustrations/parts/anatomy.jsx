import { G } from 'react-native-svg';
import { Disc, Shape, Stroke } from './marks';

/** A cavity `d` inside a wall of `wallWidth`. */
export function Chamber({ d, wallWidth, color = 'blood' }) {
  return (
    <G>
      <Stroke d={d} color="muscle" width={2 * wallWidth} />
      <Shape d={d} color={color} />
    </G>
  );
}

export const Leaflets = ({ d }) => <Stroke d={d} color="valve" width={2.5} />;

/** An outlined arm, leg or finger along `d`. */
export function Limb({ d, width }) {
  return (
    <G>
      <Stroke d={d} color="skinEdge" width={width + 3} />
      <Stroke d={d} color="skin" width={width} />
    </G>
  );
}

/** The apical 4-chamber section: apex at (184, 26), mitral annulus from (168, 138) to (212, 138). */
export function FourChambers() {
  return (
    <G>
      <Chamber
        color="vein"
        wallWidth={5}
        d="M108 132 C108 104 126 72 150 58 C150 82 150 108 154 132 C158 160 156 198 132 200 C106 200 98 160 108 132 Z"
      />
      <Chamber
        wallWidth={5}
        d="M168 138 C160 160 162 202 188 204 C216 204 222 162 212 138 Z"
      />
      <Stroke
        color="muscle"
        width={22}
        d="M168 130 C160 100 162 62 176 38 C184 28 196 36 204 56 C215 82 218 108 213 130"
      />
      <Shape
        color="blood"
        d="M168 142 C160 105 161 62 176 36 C184 26 196 34 204 54 C216 82 219 112 212 142 Z"
      />
      <Leaflets d="M168 138 Q182 138 193 129 M212 138 Q202 137 195 129 M108 132 Q122 132 131 123 M153 130 Q141 130 133 123" />
    </G>
  );
}

/** The ventricles in short axis around (0, 0). The LV wall lies between radii 42 and 62. */
export function ShortAxis({ children }) {
  return (
    <G>
      <Chamber
        color="vein"
        wallWidth={5}
        d="M-22 -60 C-70 -84 -112 -30 -104 18 C-98 52 -60 62 -30 54 Z"
      />
      <Disc
        at={[0, 0]}
        radius={52}
        color="blood"
        edgeColor="muscle"
        edgeWidth={20}
      />
      {children}
    </G>
  );
}

const TORSO_SIDE =
  'M160 -4 H140 V14 C138 32 108 36 84 42 C60 48 54 68 51 100 L42 244 H76 L88 120 C93 160 101 200 98 244 H160';
const RIB_LEVELS = [62, 80, 98, 116, 134];
const RIBS = RIB_LEVELS.map(
  (y, index) =>
    `M154 ${y} Q122 ${y + 8 + 4 * index} ${104 - Math.min(index, 2) * 3} ${
      y - 4 + 3 * index
    }`,
).join(' ');

function TorsoSide() {
  return (
    <G>
      <Shape d={`${TORSO_SIDE} h1 V-4 Z`} color="skin" />
      <Stroke d={TORSO_SIDE} color="skinEdge" />
      <Stroke
        d={`${RIBS} M152 47 Q124 52 94 48 M155 148 Q134 172 108 192`}
        color="bone"
        width={6}
        opacity={0.75}
      />
    </G>
  );
}

/** The chest from the front, head up, with the heart behind the ribs. */
export function Torso() {
  return (
    <G>
      <TorsoSide />
      <G transform="translate(320 0) scale(-1 1)">
        <TorsoSide />
      </G>
      <Shape
        d="M150 88 C166 74 188 88 200 108 C210 124 214 142 204 148 C186 156 156 148 146 134 C138 120 140 98 150 88 Z"
        color="muscle"
        opacity={0.8}
      />
      <Stroke d="M160 52 V146" color="bone" width={12} />
    </G>
  );
}

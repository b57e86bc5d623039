import { G } from 'react-native-svg';
import { Arrow, Envelope, Label, Stroke } from '../parts/marks';

const PATTERNS = [
  { name: 'Normal', eHeight: 58, eEnd: 38, aHeight: 38, ePrimeHeight: 36 },
  {
    name: 'Slow\nrelaxation',
    eHeight: 32,
    eEnd: 46,
    aHeight: 58,
    ePrimeHeight: 17,
  },
  {
    name: 'Pseudo-\nnormal',
    eHeight: 60,
    eEnd: 38,
    aHeight: 42,
    ePrimeHeight: 14,
  },
  { name: 'Restrictive', eHeight: 86, eEnd: 28, aHeight: 20, ePrimeHeight: 11 },
];

function FillingPatterns() {
  return (
    <>
      <Stroke d="M8 132 H312 M8 166 H312" color="muted" />
      {PATTERNS.map(({ name, eHeight, eEnd, aHeight, ePrimeHeight }, index) => (
        <G key={name} transform={`translate(${10 + 76 * index} 0)`}>
          <Label at={[34, 14]} text={name} isStrong />
          <Envelope
            d={`M4 132 L16 ${132 - eHeight} L${eEnd} 132 H46 L55 ${
              132 - aHeight
            } L64 132`}
          />
          <Label at={[16, 122 - eHeight]} text="E" />
          <Label at={[55, 122 - aHeight]} text="A" />
          <Envelope
            d={`M6 166 L16 ${166 + ePrimeHeight} L28 166 H46 L55 ${
              166 + 0.45 * aHeight
            } L64 166`}
            color="calliper"
          />
          <Label at={[16, 176 + ePrimeHeight]} text="e′" />
        </G>
      ))}
      <Label at={[160, 149]} text="Blood above, annulus below" color="muted" />
      <Arrow from={[176, 218]} to={[308, 218]} color="towards" />
      <Label at={[240, 205]} text="Rising LA pressure" color="towards" />
    </>
  );
}

export const FILLING_PATTERNS = {
  id: 'filling-patterns',
  description:
    'Four mitral inflow patterns above their tissue Doppler traces. E is taller than A when normal, smaller with slow relaxation, taller again when pseudonormal, and very tall when restrictive. The e prime wave is large only in the normal heart.',
  Drawing: FillingPatterns,
};

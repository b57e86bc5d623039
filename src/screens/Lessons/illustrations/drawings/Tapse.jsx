import { G } from 'react-native-svg';
import { FourChambers } from '../parts/anatomy';
import { Calliper, Disc, Label, Shape, Stroke } from '../parts/marks';

function Tapse() {
  return (
    <>
      <G transform="translate(-68 20) scale(0.9)">
        <FourChambers />
      </G>
      <Stroke d="M92 22 L16 162" color="accent" width={2} isDashed />
      <Disc at={[29, 139]} radius={7} edgeColor="calliper" edgeWidth={2.5} />
      <Label
        at={[10, 222]}
        text="Lateral annulus"
        anchor="start"
        leader="M14 212 L25 148"
      />
      <Shape d="M146 44 H312 V196 H146 Z" color="panel" />
      <Stroke
        d="M150 146 L160 160 C176 160 184 92 202 92 C214 92 216 136 230 140 L244 144 L254 160 C270 160 278 92 296 92 Q304 92 308 108"
        color="valve"
        width={4}
      />
      <Stroke d="M160 160 H206" color="calliper" width={1} />
      <Calliper from={[202, 92]} to={[202, 160]} />
      <Label at={[202, 72]} text="TAPSE" color="calliper" isStrong />
      <Label at={[229, 30]} text="M-mode" isStrong />
      <Label at={[312, 210]} text="Time →" anchor="end" color="muted" />
    </>
  );
}

export const TAPSE = {
  id: 'tapse',
  description:
    'An M-mode line runs from the apex through the lateral tricuspid annulus. The annulus draws a wave, and TAPSE is its vertical height from trough to peak.',
  Drawing: Tapse,
};

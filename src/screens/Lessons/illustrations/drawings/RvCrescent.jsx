import { G } from 'react-native-svg';
import { ShortAxis } from '../parts/anatomy';
import { Calliper, Label, Stroke } from '../parts/marks';

function RvCrescent() {
  return (
    <>
      <G transform="translate(190 118) scale(1.3)">
        <ShortAxis />
        <G transform="rotate(-10)">
          <Stroke d="M-124 0 H80" color="accent" />
          <Calliper from={[-104, 0]} to={[-62, 0]} color="accent" />
        </G>
        <G transform="rotate(58)">
          <Stroke d="M-88 0 H80" color="muted" isDashed />
          <Calliper from={[-75, 0]} to={[-62, 0]} color="calliper" />
        </G>
      </G>
      <Label at={[92, 104]} text="RV" isStrong />
      <Label at={[210, 90]} text="LV" isStrong />
      <Label
        at={[10, 206]}
        text={'RV-focused plane:\nwidest'}
        anchor="start"
        color="accent"
        isStrong
        leader="M34 196 V152"
      />
      <Label
        at={[142, 14]}
        text="Another plane: narrow"
        anchor="start"
        color="calliper"
        isStrong
      />
    </>
  );
}

export const RV_CRESCENT = {
  id: 'rv-crescent',
  description:
    'The crescent of the right ventricle in short axis. Of two planes through the centre of the left ventricle, one crosses the crescent at its widest and the other near its tip.',
  Drawing: RvCrescent,
};

import { G } from 'react-native-svg';
import { FourChambers } from '../parts/anatomy';
import { Arrow, Label } from '../parts/marks';

function HeartChambers() {
  return (
    <>
      <G transform="translate(0 4)">
        <FourChambers />
      </G>
      <Arrow from={[131, 164]} to={[132, 110]} color="accent" />
      <Arrow from={[192, 170]} to={[194, 108]} color="towards" />
      <Label at={[136, 96]} text="RV" isStrong />
      <Label at={[189, 84]} text="LV" isStrong />
      <Label at={[131, 180]} text="RA" isStrong />
      <Label at={[190, 186]} text="LA" isStrong />
      <Label at={[310, 22]} text="Apex" anchor="end" leader="M274 22 L198 26" />
      <Label
        at={[10, 36]}
        text="Septum"
        anchor="start"
        leader="M60 40 L157 72"
      />
      <Label
        at={[10, 128]}
        text={'Tricuspid\nvalve'}
        anchor="start"
        leader="M68 130 L116 135"
      />
      <Label
        at={[310, 128]}
        text={'Mitral\nvalve'}
        anchor="end"
        leader="M270 130 L206 140"
      />
      <Label
        at={[10, 210]}
        text={'From the body,\nto the lungs'}
        anchor="start"
        color="accent"
      />
      <Label
        at={[310, 210]}
        text={'From the lungs,\nto the body'}
        anchor="end"
        color="towards"
      />
    </>
  );
}

export const HEART_CHAMBERS = {
  id: 'heart-chambers',
  description:
    'The four chambers with the apex at the top. On each side blood passes from the atrium through a valve into the ventricle: the tricuspid on the right of the heart, the mitral on the left.',
  Drawing: HeartChambers,
};

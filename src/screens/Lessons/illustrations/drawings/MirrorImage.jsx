import { Probe, Sector } from '../parts/equipment';
import { Arrow, Disc, Label, Stroke } from '../parts/marks';

function MirrorImage() {
  return (
    <>
      <Sector apex={[150, 44]} radius={188} />
      <Probe at={[150, 44]} scale={0.6} />
      <Stroke d="M66 152 H234" color="ink" width={5} />
      <Stroke d="M150 48 L176 150" color="accent" width={2} />
      <Arrow from={[176, 150]} to={[183, 124]} />
      <Stroke d="M176 152 L184 182" color="calliper" width={2} isDashed />
      <Disc at={[186, 112]} radius={10} color="muscle" edgeColor="valve" />
      <Disc
        at={[186, 192]}
        radius={10}
        color="muscle"
        opacity={0.35}
        edgeColor="calliper"
      />
      <Label
        at={[310, 96]}
        text="Real"
        anchor="end"
        isStrong
        leader="M200 110 L278 98"
      />
      <Label
        at={[310, 216]}
        text="Copy"
        anchor="end"
        color="calliper"
        isStrong
        leader="M200 195 L274 214"
      />
      <Label
        at={[8, 100]}
        text={'Pericardium\nand lung'}
        anchor="start"
        leader="M50 126 L76 148"
      />
    </>
  );
}

export const MIRROR_IMAGE = {
  id: 'mirror-image',
  description:
    'The beam glances off the pericardium on to a real structure. The scanner draws a copy on the far side of the pericardium, along the original line.',
  Drawing: MirrorImage,
};

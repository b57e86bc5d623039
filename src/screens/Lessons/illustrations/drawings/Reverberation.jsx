import { Probe, Sector } from '../parts/equipment';
import { Arrow, Label, Stroke } from '../parts/marks';

function Reverberation() {
  return (
    <>
      <Sector apex={[130, 44]} radius={188} />
      <Probe at={[130, 44]} scale={0.6} />
      <Stroke d="M90 116 Q130 124 170 116" color="ink" width={6} />
      <Stroke
        d="M66 188 Q130 202 194 188"
        color="calliper"
        width={5}
        opacity={0.6}
      />
      <Stroke d="M122 50 L112 114 L130 52 L144 114" color="accent" />
      <Arrow from={[144, 114]} to={[138, 52]} width={1.5} />
      <Label
        at={[310, 100]}
        text={'Strong reflector\nat 4 cm'}
        anchor="end"
        isStrong
        leader="M176 116 H250"
      />
      <Label
        at={[310, 174]}
        text={'Ghost\nat 8 cm'}
        anchor="end"
        color="calliper"
        isStrong
        leader="M200 188 H260"
      />
      <Label
        at={[158, 52]}
        text="Two round trips"
        anchor="start"
        color="accent"
      />
    </>
  );
}

export const REVERBERATION = {
  id: 'reverberation',
  description:
    'Sound bounces twice between the probe and a bright wall, and a false copy of the wall is drawn at twice the depth.',
  Drawing: Reverberation,
};

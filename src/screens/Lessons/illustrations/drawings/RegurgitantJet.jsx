import { Chamber } from '../parts/anatomy';
import { Arrow, Label, Shape, Stroke } from '../parts/marks';

function RegurgitantJet() {
  return (
    <>
      <Chamber
        wallWidth={6}
        d="M24 -10 C20 30 26 60 34 84 C6 140 30 228 110 228 S214 140 186 84 C194 60 200 30 196 -10 Z"
      />
      {[42, 29, 16].map(radius => (
        <Shape
          key={radius}
          d={`M${110 - radius} 78 a${radius} ${radius} 0 0 1 ${2 * radius} 0 Z`}
          color="beam"
          opacity={0.28}
        />
      ))}
      <Shape
        d="M102 78 Q106 90 103 100 C84 140 68 200 110 208 C152 200 136 140 117 100 Q114 90 118 78 Z"
        color="good"
        opacity={0.35}
        edgeColor="good"
      />
      <Stroke
        d="M34 84 Q70 90 99 80 M186 84 Q150 90 121 80"
        color="valve"
        width={5}
      />
      <Arrow from={[110, 112]} to={[110, 184]} color="good" />
      <Stroke d="M103 94 H117" color="calliper" width={4} />
      <Label at={[46, 22]} text="LV" isStrong />
      <Label at={[48, 150]} text="LA" isStrong />
      <Label
        at={[218, 40]}
        text="Convergence"
        anchor="start"
        color="accent"
        isStrong
        leader="M214 42 L144 54"
      />
      <Label
        at={[218, 104]}
        text={'Vena\ncontracta'}
        anchor="start"
        color="calliper"
        isStrong
        leader="M214 104 L122 96"
      />
      <Label
        at={[218, 176]}
        text="Jet"
        anchor="start"
        color="good"
        isStrong
        leader="M214 176 H142"
      />
    </>
  );
}

export const REGURGITANT_JET = {
  id: 'regurgitant-jet',
  description:
    'Blood converges in hemispheres on the ventricular side of a leaking valve, narrows to the vena contracta, and spreads as a jet in the atrium.',
  Drawing: RegurgitantJet,
};

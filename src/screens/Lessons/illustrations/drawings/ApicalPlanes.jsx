import { G } from 'react-native-svg';
import { ShortAxis } from '../parts/anatomy';
import { Disc, Label, Stroke } from '../parts/marks';

function ApicalPlanes() {
  return (
    <>
      <G transform="translate(160 120)">
        <ShortAxis />
        {[
          { angleDeg: 60, color: 'accent' },
          { angleDeg: 0, color: 'calliper' },
          { angleDeg: -60, color: 'good' },
        ].map(({ angleDeg, color }) => (
          <G key={color} transform={`rotate(${angleDeg})`}>
            <Stroke d="M0 -80 V80" color={color} width={2.5} />
            <Disc at={[0, -80]} radius={5} color={color} />
          </G>
        ))}
      </G>
      <Label
        at={[236, 56]}
        text="4-chamber"
        anchor="start"
        color="accent"
        isStrong
      />
      <Label
        at={[236, 71]}
        text="Anterolateral"
        anchor="start"
        color="accent"
      />
      <Label
        at={[8, 196]}
        text="Inferoseptal"
        anchor="start"
        color="accent"
        leader="M66 186 L88 163"
      />
      <Label at={[160, 11]} text="2-chamber" color="calliper" isStrong />
      <Label at={[160, 26]} text="Anterior" color="calliper" />
      <Label at={[160, 214]} text="Inferior" color="calliper" />
      <Label
        at={[8, 30]}
        text="3-chamber"
        anchor="start"
        color="good"
        isStrong
      />
      <Label
        at={[8, 45]}
        text="Anteroseptal"
        anchor="start"
        color="good"
        leader="M68 55 L86 75"
      />
      <Label at={[236, 170]} text="Inferolateral" anchor="start" color="good" />
    </>
  );
}

export const APICAL_PLANES = {
  id: 'apical-planes',
  description:
    'The ventricle as a ring of six walls, crossed by three planes 60 degrees apart. The 4-chamber plane cuts the inferoseptal and anterolateral walls, the 2-chamber the inferior and anterior, and the 3-chamber the inferolateral and anteroseptal.',
  Drawing: ApicalPlanes,
};

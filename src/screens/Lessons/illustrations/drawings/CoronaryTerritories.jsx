import { G } from 'react-native-svg';
import { ShortAxis } from '../parts/anatomy';
import { createArcPath } from '../parts/geometry';
import { Label, Stroke } from '../parts/marks';

function CoronaryTerritories() {
  return (
    <>
      <G transform="translate(164 120) scale(1.2)">
        <ShortAxis>
          {[
            { fromDeg: -90, color: 'accent' },
            { fromDeg: 30, color: 'good' },
            { fromDeg: 150, color: 'calliper' },
          ].map(({ fromDeg, color }) => (
            <Stroke
              key={color}
              d={createArcPath([0, 0], 52, fromDeg, fromDeg + 120)}
              color={color}
              width={20.5}
              strokeLinecap="butt"
            />
          ))}
          {[30, 90, 150].map(angleDeg => (
            <Stroke
              key={angleDeg}
              d="M0 -63 V-41 M0 41 V63"
              transform={`rotate(${angleDeg})`}
              color="ground"
            />
          ))}
        </ShortAxis>
      </G>
      <Label at={[66, 122]} text="RV" />
      <Label at={[164, 120]} text="LV" />
      <Label
        at={[160, 12]}
        text="Left anterior descending"
        color="accent"
        isStrong
      />
      <Label at={[160, 27]} text="Anterior, anteroseptal" color="accent" />
      <Label
        at={[314, 112]}
        text="Circumflex"
        anchor="end"
        color="good"
        isStrong
      />
      <Label at={[314, 127]} text="Lateral" anchor="end" color="good" />
      <Label at={[160, 212]} text="Right coronary" color="calliper" isStrong />
      <Label at={[160, 227]} text="Inferior, inferoseptal" color="calliper" />
    </>
  );
}

export const CORONARY_TERRITORIES = {
  id: 'coronary-territories',
  description:
    'The short axis in three territories. The left anterior descending artery supplies the anterior and anteroseptal walls, the circumflex the lateral walls, and the right coronary the inferior and inferoseptal walls.',
  Drawing: CoronaryTerritories,
};

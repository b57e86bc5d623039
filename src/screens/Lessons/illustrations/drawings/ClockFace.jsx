import { Torso } from '../parts/anatomy';
import { getClockPoint } from '../parts/geometry';
import { Arrow, Disc, Label, Tag } from '../parts/marks';

function ClockFace() {
  return (
    <>
      <Torso />
      <Disc
        at={[178, 112]}
        radius={62}
        color="ground"
        opacity={0.86}
        edgeColor="probeEdge"
      />
      {[1, 2, 4, 5, 7, 8, 10, 11].map(hour => (
        <Disc
          key={hour}
          at={getClockPoint([178, 112], 51, 30 * hour)}
          radius={2}
          color="muted"
        />
      ))}
      {[3, 6, 9, 12].map(hour => (
        <Label
          key={hour}
          at={getClockPoint([178, 112], 49, 30 * hour)}
          text={String(hour)}
          isStrong
        />
      ))}
      <Arrow
        from={[178, 112]}
        to={getClockPoint([178, 112], 50, 315)}
        width={3}
      />
      <Disc at={[178, 112]} radius={9} color="probe" edgeColor="probeEdge" />
      <Tag at={[56, 20]} text="Right shoulder" />
      <Tag at={[266, 20]} text="Left shoulder" />
      <Tag at={[84, 220]} text="Right hip" />
      <Tag at={[238, 220]} text="Left hip" />
    </>
  );
}

export const CLOCK_FACE = {
  id: 'clock-face',
  description:
    'A clock face on the chest. Twelve is towards the head and three towards the patient’s left. An arrow points between ten and eleven, at the right shoulder.',
  Drawing: ClockFace,
};

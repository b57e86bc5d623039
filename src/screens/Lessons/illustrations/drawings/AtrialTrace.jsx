import { G } from 'react-native-svg';
import { Chamber, FourChambers } from '../parts/anatomy';
import { Calliper, Label, Shape } from '../parts/marks';

function AtrialTrace() {
  return (
    <>
      <G transform="translate(-214 -176) scale(1.85)">
        <FourChambers />
        <Chamber
          wallWidth={2.5}
          d="M204 194 L222 208 L216 215 L198 200 Z M176 198 L168 216 L176 219 L185 202 Z M214 150 Q234 140 238 152 Q230 164 214 164 Z"
        />
        <Shape
          d="M168 140 C160 160 162 202 188 204 C216 204 222 162 212 140 Z"
          color="blood"
        />
        <Shape
          d="M168 138 C160 160 162 202 188 204 C216 204 222 162 212 138 Z"
          color="calliper"
          opacity={0.14}
          edgeColor="calliper"
          edgeWidth={1.4}
        />
      </G>
      <Calliper from={[137, 80]} to={[134, 201]} color="accent" />
      <Label at={[142, 140]} text="Length" anchor="start" color="accent" />
      <Label at={[138, 30]} text="LV" isStrong />
      <Label at={[28, 130]} text="RA" isStrong />
      <Label
        at={[312, 44]}
        text={'Straight across\nthe annulus'}
        anchor="end"
        color="calliper"
        leader="M236 60 L168 79"
      />
      <Label
        at={[312, 124]}
        text={'Appendage\nleft out'}
        anchor="end"
        leader="M242 122 L222 112"
      />
      <Label
        at={[312, 200]}
        text={'Pulmonary\nveins left out'}
        anchor="end"
        leader="M240 202 L198 208"
      />
    </>
  );
}

export const ATRIAL_TRACE = {
  id: 'atrial-trace',
  description:
    'The left atrium, traced from hinge to hinge and closed across the annulus. The trace cuts across the mouths of the pulmonary veins and the appendage.',
  Drawing: AtrialTrace,
};

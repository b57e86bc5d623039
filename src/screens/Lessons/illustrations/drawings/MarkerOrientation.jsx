import { Probe, Sector } from '../parts/equipment';
import { Disc, Label, Shape, Stroke } from '../parts/marks';

function MarkerOrientation() {
  return (
    <>
      <Sector apex={[80, 104]} radius={106} halfAngleDeg={36} />
      <Stroke d="M14 104 H146" color="skinEdge" width={3} />
      <Probe at={[80, 103]} scale={1.2} />
      <Label
        at={[118, 56]}
        text="Marker"
        color="accent"
        isStrong
        leader="M114 66 L98 84"
      />
      <Shape d="M42 166 h22 v22 h-22 Z" color="muted" />
      <Disc at={[106, 177]} radius={13} color="calliper" />
      <Label at={[80, 226]} text="In the patient" color="muted" />
      <Shape
        d="M176 76 H302 q8 0 8 8 V204 q0 8 -8 8 H176 q-8 0 -8 -8 V84 q0 -8 8 -8 Z"
        color="panel"
        edgeColor="probeEdge"
      />
      <Sector apex={[239, 94]} radius={106} halfAngleDeg={36} />
      <Disc at={[262, 96]} radius={5} color="accent" />
      <Label
        at={[276, 56]}
        text="Dot"
        color="accent"
        isStrong
        leader="M274 66 L265 88"
      />
      <Shape d="M201 156 h22 v22 h-22 Z" color="muted" />
      <Disc at={[265, 167]} radius={13} color="calliper" />
      <Label at={[239, 226]} text="On the screen" color="muted" />
    </>
  );
}

export const MARKER_ORIENTATION = {
  id: 'marker-orientation',
  description:
    'A probe with its marker on the right above a square and a circle. On the screen the circle, on the marker’s side, appears under the dot on the right.',
  Drawing: MarkerOrientation,
};

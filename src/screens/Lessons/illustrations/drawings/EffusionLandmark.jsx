import { Chamber, Leaflets } from '../parts/anatomy';
import { Disc, Label, Shape, Stroke } from '../parts/marks';

function EffusionLandmark() {
  return (
    <>
      <Shape
        d="M6 132 Q110 184 196 164 Q226 200 276 182 Q240 222 170 218 Q70 214 6 176 Z"
        color="good"
        opacity={0.3}
      />
      <Shape
        d="M6 90 Q110 124 190 116 L232 132 Q130 184 6 128 Z"
        color="beam"
        opacity={0.45}
      />
      <Stroke d="M6 129 Q130 184 232 133" color="ink" width={2.5} />
      <Chamber
        wallWidth={4}
        d="M186 62 H292 C310 90 286 130 236 128 Q200 126 186 104 Z"
      />
      <Stroke d="M8 82 Q100 118 180 110" color="muscle" width={20} />
      <Shape d="M0 14 H320 V54 H190 V100 Q100 110 0 68 Z" color="blood" />
      <Stroke d="M0 10 Q100 26 180 18 H320" color="muscle" width={14} />
      <Stroke d="M190 58 H320" color="muscle" width={7} />
      <Leaflets d="M190 58 Q164 66 150 80 M186 102 Q166 98 152 84" />
      <Disc
        at={[228, 166]}
        radius={21}
        color="blood"
        edgeColor="towards"
        edgeWidth={3.5}
      />
      <Label at={[80, 58]} text="LV" isStrong />
      <Label at={[244, 94]} text="LA" isStrong />
      <Label at={[112, 138]} text="Pericardial" isStrong />
      <Label at={[120, 190]} text="Pleural" isStrong />
      <Label
        at={[312, 226]}
        text="Descending aorta"
        anchor="end"
        color="towards"
        leader="M276 216 L246 182"
      />
    </>
  );
}

export const EFFUSION_LANDMARK = {
  id: 'effusion-landmark',
  description:
    'The back of the heart in the long axis. Pericardial fluid tapers between the heart and the descending aorta. Pleural fluid passes behind the aorta.',
  Drawing: EffusionLandmark,
};

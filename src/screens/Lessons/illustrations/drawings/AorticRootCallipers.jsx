import { Leaflets } from '../parts/anatomy';
import { Calliper, Label, Shape, Stroke } from '../parts/marks';

function AorticRootCallipers() {
  return (
    <>
      <Shape
        d="M12 78 Q60 92 104 90 C116 60 168 60 184 84 Q240 76 308 80 V160 Q240 164 184 156 C168 180 116 180 104 150 Q60 150 12 180 Z"
        color="blood"
      />
      <Shape d="M12 44 Q70 56 106 84 V90 Q60 92 12 78 Z" color="muscle" />
      <Stroke
        d="M104 87 C116 57 168 57 184 81 Q240 73 308 77 M104 153 C116 183 168 183 184 159 Q240 167 308 163"
        color="muscle"
        width={7}
      />
      <Leaflets d="M104 151 Q60 150 22 176 M105 90 Q128 96 150 92 M105 150 Q128 144 150 148" />
      <Calliper from={[94, 90]} to={[94, 150]} color="accent" />
      <Calliper from={[144, 57]} to={[144, 175]} />
      <Calliper from={[186, 77]} to={[186, 156]} />
      <Calliper from={[262, 72]} to={[262, 161]} />
      <Label at={[60, 120]} text="LVOT" color="accent" isStrong />
      <Label at={[136, 40]} text="Sinuses" color="calliper" isStrong />
      <Label at={[198, 56]} text="Junction" color="calliper" isStrong />
      <Label
        at={[270, 40]}
        text="Ascending"
        color="calliper"
        isStrong
        leader="M262 50 V62"
      />
      <Label
        at={[12, 206]}
        text={'Mid-systole\nInner to inner'}
        anchor="start"
        color="accent"
      />
      <Label
        at={[308, 206]}
        text={'End-diastole\nLeading edge to leading edge'}
        anchor="end"
        color="calliper"
      />
    </>
  );
}

export const AORTIC_ROOT_CALLIPERS = {
  id: 'aortic-root-callipers',
  description:
    'The outflow tract and aortic root. The LVOT is measured between inner edges in mid-systole. The sinuses, junction and ascending aorta are measured between leading edges at end-diastole.',
  Drawing: AorticRootCallipers,
};

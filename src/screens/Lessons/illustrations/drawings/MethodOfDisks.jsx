import { G } from 'react-native-svg';
import { FourChambers } from '../parts/anatomy';
import { Label, Shape, Stroke } from '../parts/marks';

function MethodOfDisks() {
  return (
    <>
      <G transform="translate(-178 -26) scale(1.7)">
        <FourChambers />
        <Stroke
          color="calliper"
          width={1.4}
          d="M167 138 C160 105 161 62 176 36 C184 26 196 34 204 54 C216 82 219 112 213 138 Z"
        />
        {[
          [42, 173, 198],
          [52, 169, 203],
          [62, 166, 207],
          [72, 165, 210],
          [82, 164, 212],
          [92, 163, 214],
          [102, 163, 215],
          [112, 164, 215],
          [122, 165, 215],
        ].map(([y, left, right]) => (
          <Stroke
            key={y}
            d={`M${left} ${y} H${right}`}
            color="accent"
            width={0.8}
          />
        ))}
        <Stroke d="M184 32 L190 138" color="accent" width={1.2} />
      </G>
      {[32, 29, 31, 31, 30, 28, 25, 21, 16, 9].map((radius, index) => (
        <Shape
          key={index}
          d={`M${264 - 1.25 * radius} ${186 - 15 * index} v11 a${
            1.25 * radius
          } 6 0 0 0 ${2.5 * radius} 0 v-11 a${1.25 * radius} 6 0 0 0 ${
            -2.5 * radius
          } 0 a${1.25 * radius} 6 0 0 0 ${2.5 * radius} 0`}
          color="vein"
          edgeColor="accent"
          edgeWidth={1}
        />
      ))}
      <Label at={[264, 222]} text="Sum of disks" color="accent" isStrong />
      <Label
        at={[10, 24]}
        text="Your trace"
        anchor="start"
        color="calliper"
        isStrong
        leader="M76 28 L112 48"
      />
    </>
  );
}

export const METHOD_OF_DISKS = {
  id: 'method-of-disks',
  description:
    'The left ventricle, traced from one mitral hinge around the apex to the other, and filled with a stack of disks along its long axis.',
  Drawing: MethodOfDisks,
};

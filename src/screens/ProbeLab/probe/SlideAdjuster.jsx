import { View } from 'react-native';
import tw from 'twrnc';
import { offsetPose } from '../../../simulator/probe/pose';
import { getAdjustableProps } from '../parts/adjustableProps';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';

const STEP_MM = 2;

const AXES = {
  x: {
    label: 'Slide the probe across. Up is the patient’s left',
    describeSide: valueMm => `${valueMm < 0 ? 'right' : 'left'} of the midline`,
  },
  y: {
    label: 'Slide the probe along. Up is towards the head',
    describeSide: valueMm =>
      `${valueMm < 0 ? 'below' : 'above'} the xiphisternum`,
  },
};

/** An invisible part of the mannequin through which a screen reader slides the probe along one body `axis`. */
export function SlideAdjuster({ axis }) {
  const session = useLabSession();
  const valueMm = useLabSelector(({ pose }) => Math.round(pose.position[axis]));
  const { label, describeSide } = AXES[axis];
  return (
    <View
      testID={`probe-position-${axis}`}
      style={tw`flex-1`}
      {...getAdjustableProps({
        label,
        valueText: `${Math.abs(valueMm)} mm ${describeSide(valueMm)}`,
        onStep: sign =>
          session.setState({
            pose: offsetPose(session.getState().pose, {
              [axis]: sign * STEP_MM,
            }),
          }),
      })}
    />
  );
}

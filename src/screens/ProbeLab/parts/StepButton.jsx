import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useRepeatingPress } from './useRepeatingPress';

/** Calls `onStep(sign)`, repeating while held. `isSuggested` marks the button that the hint asks for. */
export const StepButton = memo(function StepButtonContent({
  sign,
  onStep,
  isSuggested,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const pressProps = useRepeatingPress(() => onStep(sign));
  const Icon = sign > 0 ? Plus : Minus;
  return (
    <Touchable
      style={tw`items-center justify-center`}
      {...pressProps}
      {...touchableProps}
    >
      <View
        style={tw.style('h-8 w-8 items-center justify-center rounded-full', {
          backgroundColor: isSuggested
            ? colors.accentFill
            : colors.surfaceRaised,
        })}
      >
        <Icon size={18} color={colors.text} />
      </View>
    </Touchable>
  );
});

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { getToneColors } from '../../../theme/palette';

/** `explanation` is given only to the choice tried last. */
export function QuizChoice({
  choiceIndex,
  text,
  isTried,
  isCorrect,
  verdict,
  explanation,
  ...touchableProps
}) {
  const { colors, styles } = useTheme();
  const tone = isCorrect ? 'success' : 'error';
  const { foreground, background } = getToneColors(colors, tone);
  const TriedIcon = isCorrect ? CircleCheck : CircleX;
  return (
    <Touchable
      testID={`quiz-choice-${choiceIndex}`}
      accessibilityLabel={[text, isTried && verdict, explanation]
        .filter(Boolean)
        .join('. ')}
      style={[
        styles.card,
        tw`flex-row gap-3 rounded-xl p-3`,
        isTried && { borderColor: foreground },
        explanation && { backgroundColor: background },
      ]}
      {...touchableProps}
    >
      {isTried ? (
        <TriedIcon size={22} color={foreground} />
      ) : (
        <Circle size={22} strokeWidth={1.5} color={colors.borderStrong} />
      )}
      <View style={tw`flex-1 gap-1`}>
        <AppText>{text}</AppText>
        {explanation && (
          <>
            <AppText variant="bodyStrong" tone={tone}>
              {verdict}
            </AppText>
            <AppText testID="quiz-explanation">{explanation}</AppText>
          </>
        )}
      </View>
    </Touchable>
  );
}

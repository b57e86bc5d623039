import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { getToneColors } from '../../../theme/palette';

const TABLET_TEXT_STYLE = { fontSize: 18, lineHeight: 24 };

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
  const { isTablet } = useWindowSize();
  const textStyle = isTablet && TABLET_TEXT_STYLE;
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
        tw.style('flex-row gap-3 rounded-xl', isTablet ? 'p-4' : 'p-3'),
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
        <AppText style={textStyle}>{text}</AppText>
        {explanation && (
          <>
            <AppText variant="bodyStrong" tone={tone} style={textStyle}>
              {verdict}
            </AppText>
            <AppText testID="quiz-explanation" style={textStyle}>
              {explanation}
            </AppText>
          </>
        )}
      </View>
    </Touchable>
  );
}

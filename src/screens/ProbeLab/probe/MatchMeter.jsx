import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { ProgressRing } from '../../../components/ProgressRing';
import { useTheme } from '../../../context/ThemeContext';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { selectMatchScore } from '../session/labSelectors';
import { useLabSelector } from '../session/LabSessionContext';
import { GuideButton } from '../sheets/GuideButton';

const MAX_FONT_SCALE = 1.5;
// In points at a font scale of 1. They fit "100%" and two lines of hint, so the viewports never resize mid-drag.
const SCORE_WIDTH = 54;
const ROW_HEIGHT = 48;

function Score({ fontScale }) {
  const { colors } = useTheme();
  const score = useLabSelector(selectMatchScore);
  const isMatched = score >= useLabSelector(state => state.requiredMatch);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Match"
      aria-valuetext={`${score}%`}
      style={tw`flex-row items-center gap-2`}
    >
      <ProgressRing
        progress={score / 100}
        size={28}
        color={isMatched ? colors.success : colors.accent}
      >
        {isMatched && (
          <Check size={14} strokeWidth={3.5} color={colors.success} />
        )}
      </ProgressRing>
      <AppText
        testID="match-score"
        variant="heading"
        tone={isMatched ? 'success' : 'default'}
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ minWidth: SCORE_WIDTH * fontScale }}
      >
        {`${score}%`}
      </AppText>
    </View>
  );
}

function Hint() {
  const hint = useLabSelector(state => state.hint);
  const textProps = {
    variant: 'label',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: tw`flex-1`,
  };
  return hint ? (
    <AppText
      testID="probe-hint"
      tone={hint.action === 'hold' ? 'success' : 'default'}
      {...textProps}
    >
      {hint.text}
    </AppText>
  ) : (
    <AppText tone="muted" {...textProps}>
      Hints are off
    </AppText>
  );
}

export function MatchMeter({ hasGuideButton }) {
  const fontScale = Math.min(useWindowSize().fontScale, MAX_FONT_SCALE);
  return (
    <View
      style={tw.style('flex-row items-center gap-1 pl-2.5 pr-0.5', {
        minHeight: ROW_HEIGHT * fontScale,
      })}
    >
      <Score fontScale={fontScale} />
      <Hint />
      {hasGuideButton && <GuideButton />}
    </View>
  );
}

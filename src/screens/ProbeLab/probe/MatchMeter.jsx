import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { ProgressRing } from '../../../components/ProgressRing';
import { useTheme } from '../../../context/ThemeContext';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { preventLineBreaks } from '../../../utils/text';
import { selectIsMatched, selectMatchScore } from '../session/labSelectors';
import { useLabSelector } from '../session/LabSessionContext';
import { GuideButton } from '../sheets/GuideButton';
import { selectRemainingMoveText } from './remainingMove';

const MAX_FONT_SCALE = 1.5;
// In points at a font scale of 1. They fit "100%" and two lines of hint, so the viewports never resize mid-drag.
const SCORE_WIDTH = 54;
const STACKED_SCORE_WIDTH = 40;
const ROW_HEIGHT = 44;
/** In a narrower row the score moves under its ring, or the longest hint would take three lines. */
const MIN_INLINE_SCORE_WIDTH = 310;

function Score({ fontScale, isStacked }) {
  const { colors } = useTheme();
  const score = useLabSelector(selectMatchScore);
  const isMatched = useLabSelector(selectIsMatched);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Match"
      aria-valuetext={`${score}%`}
      style={tw.style('items-center', isStacked ? 'mr-1' : 'flex-row gap-2')}
    >
      <ProgressRing
        progress={score / 100}
        size={isStacked ? 22 : 28}
        strokeWidth={isStacked ? 3 : 4}
        color={isMatched ? colors.success : colors.accent}
      >
        {isMatched && (
          <Check
            size={isStacked ? 12 : 14}
            strokeWidth={3.5}
            color={colors.success}
          />
        )}
      </ProgressRing>
      <AppText
        testID="match-score"
        variant={isStacked ? 'label' : 'heading'}
        tone={isMatched ? 'success' : 'default'}
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tw.style(isStacked && 'text-center', {
          minWidth: (isStacked ? STACKED_SCORE_WIDTH : SCORE_WIDTH) * fontScale,
        })}
      >
        {`${score}%`}
      </AppText>
    </View>
  );
}

function Hint() {
  const hint = useLabSelector(state => state.hint);
  const remainingText = useLabSelector(selectRemainingMoveText);
  const textProps = { variant: 'label', maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <AppText tone="muted" style={tw`flex-1`} {...textProps}>
      {hint ? (
        <AppText
          testID="probe-hint"
          tone={hint.action === 'hold' ? 'success' : 'default'}
          {...textProps}
        >
          {hint.text}
        </AppText>
      ) : (
        'Hints are off'
      )}
      {remainingText && preventLineBreaks(` · ${remainingText}`)}
    </AppText>
  );
}

export function MatchMeter({ hasGuideButton }) {
  const fontScale = Math.min(useWindowSize().fontScale, MAX_FONT_SCALE);
  const [size, handleLayout] = useMeasuredSize();
  const isStacked = size?.width < MIN_INLINE_SCORE_WIDTH * fontScale;
  return (
    <View
      onLayout={handleLayout}
      style={tw.style(
        'flex-row items-center gap-1 pr-1',
        isStacked ? 'pl-1.5' : 'pl-2.5',
        {
          minHeight: ROW_HEIGHT * fontScale,
        },
      )}
    >
      <Score fontScale={fontScale} isStacked={isStacked} />
      <Hint />
      {hasGuideButton && <GuideButton />}
    </View>
  );
}

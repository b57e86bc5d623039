import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import tw from 'twrnc';
import { AppText } from '../../../../components/AppText';
import { isStripMode } from '../../../../simulator/imaging/modes/modeSettings';
import { getAdjustableProps } from '../../parts/adjustableProps';
import { TapToName } from '../../sector/TapToName';
import { useLabSelector, useLabSession } from '../../session/LabSessionContext';
import { MODE_OPTIONS } from './modeOptions';
import { listAdjustments } from './steeringAdjustments';
import { useSteeringGesture } from './useSteeringGesture';

const MAX_TIP_FONT_SCALE = 1.3;
const TIP_DURATION_MS = 4000;

/** An invisible part of the image through which a screen reader makes one `adjustment`. */
function SteeringAdjuster({ adjustment }) {
  const { id, label, step, selectValue, getChanges, formatValue } = adjustment;
  const session = useLabSession();
  const value = useLabSelector(selectValue);

  function stepValue(sign) {
    const state = session.getState();
    session.setState(getChanges(state, selectValue(state) + sign * step));
  }

  return (
    <View
      testID={id}
      style={tw`flex-1`}
      {...getAdjustableProps({
        label,
        valueText: formatValue(value),
        onStep: stepValue,
      })}
    />
  );
}

/** It covers part of the image, so it hides after TIP_DURATION_MS. */
function SteeringTip({ text }) {
  const [isExpired, setIsExpired] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setIsExpired(true), TIP_DURATION_MS);
    return () => clearTimeout(timerId);
  }, []);
  if (isExpired) {
    return null;
  }
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={tw`absolute inset-x-2 bottom-2 items-center`}
    >
      <AppText
        testID="steering-tip"
        variant="caption"
        maxFontSizeMultiplier={MAX_TIP_FONT_SCALE}
        style={tw`overflow-hidden rounded-xl bg-gray-800/90 px-3 py-1 text-center`}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The touch layer of a live image in any mode but 2D. In colour, a tap still names a structure. */
export function SteeringLayer({ layout }) {
  const mode = useLabSelector(state => state.mode);
  const hasTip = useLabSelector(
    state => !state.hasSteered && !state.isComparing,
  );
  const hasStrip = isStripMode(mode);
  const gesture = useSteeringGesture(layout, hasStrip);
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="steering-layer"
        collapsable={false}
        style={tw`absolute inset-0 flex-row`}
      >
        {listAdjustments(mode).map(adjustment => (
          <SteeringAdjuster key={adjustment.id} adjustment={adjustment} />
        ))}
        {!hasStrip && <TapToName layout={layout} />}
        {hasTip && (
          <SteeringTip key={mode} text={MODE_OPTIONS[mode].instruction} />
        )}
      </View>
    </GestureDetector>
  );
}

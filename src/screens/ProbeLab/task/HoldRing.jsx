import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { ProgressRing } from '../../../components/ProgressRing';
import { useTheme } from '../../../context/ThemeContext';
import { HOLD_DURATION_MS } from './watchHold';

/** Fills over the hold that began at `holdStartTimeMs`, which is null while the probe is off target. */
export function HoldRing({ holdStartTimeMs, isPassed }) {
  const { colors } = useTheme();
  const [holdFraction, setHoldFraction] = useState(0);

  useEffect(() => {
    setHoldFraction(0);
    if (holdStartTimeMs === null) {
      return undefined;
    }
    let frameId = requestAnimationFrame(function advanceRing() {
      const elapsedMs = performance.now() - holdStartTimeMs;
      setHoldFraction(Math.min(elapsedMs / HOLD_DURATION_MS, 1));
      frameId = requestAnimationFrame(advanceRing);
    });
    return () => cancelAnimationFrame(frameId);
  }, [holdStartTimeMs]);

  const progress = isPassed ? 1 : holdFraction;
  const Icon = isPassed ? Check : Timer;
  return (
    <ProgressRing
      testID="task-hold-ring"
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Hold"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      progress={progress}
      size={38}
      color={colors.success}
    >
      <Icon size={18} color={progress > 0 ? colors.success : colors.accent} />
    </ProgressRing>
  );
}

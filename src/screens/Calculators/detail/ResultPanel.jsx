import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { BandSwatch } from '../../../components/catalogue/BandSwatch';
import { EducationalNotice } from '../../../components/catalogue/EducationalNotice';
import { describeResult } from './describeResult';

/** Lets a screen reader finish echoing the key, and skips half-typed numbers. */
const ANNOUNCEMENT_DELAY_MS = 800;

function useAnnouncement(message) {
  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}

export function ResultPanel({ calculator, form, bandSet }) {
  const { text, unit, note, noteTone, tone, announcement } = describeResult(
    calculator,
    form,
    bandSet,
  );
  useAnnouncement(announcement);
  const { status } = form.result;
  const textProps = {
    ok: { variant: 'display' },
    incomplete: { variant: 'display', tone: 'muted' },
    notComputable: { variant: 'title', tone: 'caution' },
  }[status];

  return (
    <View style={tw`w-full max-w-180 gap-1`}>
      <View style={tw`flex-row items-center gap-2`}>
        <View
          accessible
          style={tw`flex-1 flex-row flex-wrap items-baseline gap-x-2`}
        >
          {status !== 'notComputable' && (
            <AppText variant="heading" tone="accent">
              {calculator.resultSymbol}
            </AppText>
          )}
          <AppText testID="calculator-result" isTabular {...textProps}>
            {text}
          </AppText>
          {unit ? (
            <AppText
              testID="calculator-result-unit"
              variant="heading"
              tone="muted"
            >
              {unit}
            </AppText>
          ) : null}
        </View>
        <Button
          testID="calculator-reset"
          label="Reset"
          icon={RotateCcw}
          variant="secondary"
          isCompact
          onPress={form.resetFields}
        />
      </View>
      <View style={tw`flex-row items-center gap-2`}>
        {tone && <BandSwatch tone={tone} />}
        <AppText
          testID="calculator-result-note"
          variant="label"
          tone={noteTone}
          style={tw`flex-1`}
        >
          {note}
        </AppText>
      </View>
      <View style={tw`min-h-6 flex-row flex-wrap items-center gap-x-3`}>
        <EducationalNotice />
        {form.isSimulated && <Badge label="Simulated" tone="accent" />}
      </View>
    </View>
  );
}

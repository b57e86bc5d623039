import { View } from 'react-native';
import tw from 'twrnc';
import { formatBandRange } from '../../../calculation/bands';
import { appendUnit } from '../../../calculation/formatting';
import { AppText } from '../../../components/AppText';
import { BandSwatch } from '../../../components/catalogue/BandSwatch';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { getGradeBands } from '../../../content/references/bands';
import { getDisplayUnit } from '../../../content/references/displayUnits';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { preventLimitBreaks } from './preventLimitBreaks';
import { useDisplayUnits } from './useDisplayUnits';

/** Cells share a row equally while each has this width per character of the longest range, in points at a font scale of 1. */
const CHARACTER_WIDTH = 7.5;

function GradeCell({ band, unit }) {
  const { fontScale } = useWindowSize();
  const rangeText = formatBandRange(band, band.decimals);
  return (
    <View
      accessible
      accessibilityLabel={`${band.label}: ${appendUnit(rangeText, unit)}`}
      style={tw.style('grow gap-1', { flexBasis: MIN_CELL_WIDTH * fontScale })}
    >
      <BandSwatch tone={band.tone} style={tw`mb-0.5 h-1.5`} />
      <AppText variant="caption" tone="muted">
        {band.label}
      </AppText>
      <AppText variant="label" isTabular>
        {preventLimitBreaks(rangeText)}
      </AppText>
    </View>
  );
}

function ParameterGrades({ parameter }) {
  const { unitSystem, convertText } = useDisplayUnits();
  const unit = getDisplayUnit(parameter, unitSystem);
  return (
    <View style={tw`gap-2.5 p-4`}>
      <AppText variant="bodyStrong" accessibilityRole="header">
        {parameter.name}
        {unit !== '' && <AppText tone="muted">{` (${unit})`}</AppText>}
      </AppText>
      <View style={tw`flex-row flex-wrap gap-x-1.5 gap-y-3`}>
        {getGradeBands(parameter, unitSystem).map(band => (
          <GradeCell key={band.label} band={band} unit={unit} />
        ))}
      </View>
      {parameter.note && (
        <AppText variant="caption" tone="muted">
          {convertText(parameter.note)}
        </AppText>
      )}
    </View>
  );
}

export function SeverityTable({ reference: { parameters, signsOfSevere } }) {
  const { convertText } = useDisplayUnits();
  return (
    <View>
      <RowGroup>
        {parameters.map(parameter => (
          <ParameterGrades key={parameter.name} parameter={parameter} />
        ))}
      </RowGroup>
      {signsOfSevere.length > 0 && (
        <>
          <SectionHeader title="Signs of a severe lesion" />
          <RowGroup>
            {signsOfSevere.map(sign => (
              <AppText key={sign} style={tw`px-4 py-3`}>
                {convertText(sign)}
              </AppText>
            ))}
          </RowGroup>
        </>
      )}
    </View>
  );
}

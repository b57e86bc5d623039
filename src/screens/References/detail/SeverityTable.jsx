import { View } from 'react-native';
import tw from 'twrnc';
import { formatBandRange } from '../../../calculation/bands';
import { appendUnit } from '../../../calculation/formatting';
import { AppText } from '../../../components/AppText';
import { BandRow } from '../../../components/catalogue/BandRow';
import { BandSwatch } from '../../../components/catalogue/BandSwatch';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { getGradeBands } from '../../../content/references/bands';
import { getDisplayUnit } from '../../../content/references/displayUnits';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { useDisplayUnits } from './useDisplayUnits';

/** In a narrower window, in points at a font scale of 1, four ranges do not fit side by side. */
const MIN_WIDTH_FOR_COLUMNS = 600;

function GradeCell({ band, unit, isColumn }) {
  const rangeText = formatBandRange(band, band.decimals);
  const accessibilityLabel = `${band.label}: ${appendUnit(rangeText, unit)}`;
  if (!isColumn) {
    return (
      <BandRow
        band={band}
        rangeText={rangeText}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={tw`flex-1 gap-1`}
    >
      <BandSwatch tone={band.tone} style={tw`mb-0.5 h-1.5`} />
      <AppText variant="caption" tone="muted">
        {band.label}
      </AppText>
      <AppText variant="label" isTabular>
        {rangeText}
      </AppText>
    </View>
  );
}

function ParameterGrades({ parameter }) {
  const { unitSystem, convertText } = useDisplayUnits();
  const { width, fontScale } = useWindowSize();
  const hasColumns = width >= MIN_WIDTH_FOR_COLUMNS * fontScale;
  const unit = getDisplayUnit(parameter, unitSystem);
  return (
    <View style={tw`gap-2.5 p-4`}>
      <AppText variant="bodyStrong" accessibilityRole="header">
        {parameter.name}
        {unit !== '' && <AppText tone="muted">{` (${unit})`}</AppText>}
      </AppText>
      <View style={tw.style('gap-2', hasColumns && 'flex-row')}>
        {getGradeBands(parameter, unitSystem).map(band => (
          <GradeCell
            key={band.label}
            band={band}
            unit={unit}
            isColumn={hasColumns}
          />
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

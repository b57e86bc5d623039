import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { formatQuantity } from '../../../../calculation/formatting';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { useTheme } from '../../../../context/ThemeContext';
import { selectUnitSystem } from '../../../../redux/features/preferencesSlice';

const SEX_NAMES = { female: 'Woman', male: 'Man' };

function listObservations(clinicalCase, unitSystem) {
  const { heightCm, weightKg, timing, bloodPressure } = clinicalCase;
  const formatSize = size =>
    formatQuantity({ decimals: 0, ...size }, unitSystem);
  return [
    [
      'Height',
      formatSize({ value: heightCm, unit: 'cm', quantity: 'bodyHeight' }),
    ],
    ['Weight', formatSize({ value: weightKg, unit: 'kg' })],
    ['Heart rate', `${timing.heartRateBpm} bpm`],
    [
      'Blood pressure',
      `${bloodPressure.systolicMmHg}/${bloodPressure.diastolicMmHg} mmHg`,
    ],
  ];
}

/** What a sonographer knows before the scan. Nothing here names the diagnosis. */
export function PatientSummary({ clinicalCase }) {
  const { styles } = useTheme();
  const unitSystem = useSelector(selectUnitSystem);
  const { sex, ageYears, presentation } = clinicalCase;
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <AppText variant="bodyStrong">{`${SEX_NAMES[sex]}, ${ageYears}`}</AppText>
        <Badge label="Simulated patient" style={tw`self-center`} />
      </View>
      <AppText>{presentation}</AppText>
      <View style={[styles.well, tw`mt-1 flex-row flex-wrap px-1 py-1.5`]}>
        {listObservations(clinicalCase, unitSystem).map(([label, value]) => (
          <View
            key={label}
            accessible
            accessibilityLabel={`${label}: ${value}`}
            style={tw`min-w-34 flex-1 px-3 py-1.5`}
          >
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
            <AppText variant="bodyStrong" isTabular>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import tw from 'twrnc';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  selectPreferences,
  updatePreferences,
} from '../../redux/features/preferencesSlice';

const PREFERENCES = [
  {
    key: 'unitSystem',
    icon: Ruler,
    title: 'Units',
    options: [
      { value: 'metric', label: 'Metric' },
      { value: 'alternative', label: 'Alternative' },
    ],
    getSubtitle: unitSystem =>
      unitSystem === 'metric'
        ? 'Calculators and ranges use cm and kg for body size, and mostly cm and m/s for the heart.'
        : 'Calculators and ranges use inches and pounds for body size, and mm and cm/s for the heart.',
  },
  {
    key: 'appearance',
    icon: SunMoon,
    title: 'Appearance',
    options: [
      { value: 'system', label: 'System' },
      { value: 'light', label: 'Light' },
      { value: 'dark', label: 'Dark' },
    ],
    getSubtitle: () => 'The Probe Lab is always dark, like a scanner.',
  },
];

export function PreferenceRows() {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  return (
    <RowGroup>
      {PREFERENCES.map(({ key, icon, title, options, getSubtitle }) => (
        <View key={key}>
          <ListRow
            icon={icon}
            title={title}
            subtitle={getSubtitle(preferences[key])}
          />
          <SegmentedControl
            accessibilityLabel={title}
            options={options.map(option => ({
              ...option,
              testID: `settings-${key}-${option.value}`,
            }))}
            value={preferences[key]}
            onChange={value => dispatch(updatePreferences({ [key]: value }))}
            style={tw`mx-4 mb-4`}
          />
        </View>
      ))}
    </RowGroup>
  );
}

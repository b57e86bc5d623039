import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTheme } from '../../context/ThemeContext';
import { useContentInsets } from '../../hooks/useContentInsets';
import { AssetLicenceList } from './AssetLicenceList';
import { LibraryList } from './LibraryList';
import { LiteratureList } from './LiteratureList';

const LISTS = [
  { value: 'assets', label: 'Media', List: AssetLicenceList },
  { value: 'literature', label: 'Literature', List: LiteratureList },
  { value: 'libraries', label: 'Libraries', List: LibraryList },
];

export function LicencesScreen() {
  const { styles } = useTheme();
  const contentInsets = useContentInsets();
  const [listName, setListName] = useState('assets');
  const { List } = LISTS.find(({ value }) => value === listName);
  return (
    <View style={styles.screen}>
      <View style={[contentInsets, tw`pb-2 pt-3`]}>
        <SegmentedControl
          accessibilityLabel="Kind of source"
          options={LISTS}
          value={listName}
          onChange={setListName}
        />
      </View>
      <List contentContainerStyle={[contentInsets, tw`pt-0`]} />
    </View>
  );
}

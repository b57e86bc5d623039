import { useState } from 'react';
import { FlatList } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import LIBRARIES from '../../content/libraries.json';
import { useTheme } from '../../context/ThemeContext';

export function LibraryList({ contentContainerStyle }) {
  const { styles } = useTheme();
  const [selectedLibrary, setSelectedLibrary] = useState(null);
  return (
    <>
      <FlatList
        data={LIBRARIES}
        keyExtractor={library => library.name}
        contentContainerStyle={contentContainerStyle}
        ListHeaderComponent={
          <SectionHeader title="Open-source libraries" style={tw`pt-3`} />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.licence}
            hasChevron
            onPress={() => setSelectedLibrary(item)}
            style={[styles.card, tw`mb-2`]}
          />
        )}
      />
      {selectedLibrary && (
        <BottomSheet
          isVisible
          title={selectedLibrary.name}
          onClose={() => setSelectedLibrary(null)}
        >
          <AppText variant="caption">
            {selectedLibrary.paragraphs.join('\n\n')}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}

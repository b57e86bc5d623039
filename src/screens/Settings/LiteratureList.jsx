import { FlatList, View } from 'react-native';
import tw from 'twrnc';
import { SectionHeader } from '../../components/SectionHeader';
import { SourceList } from '../../components/SourceList';
import { SOURCES } from '../../content/sources';

export function LiteratureList({ contentContainerStyle }) {
  return (
    <FlatList
      data={SOURCES}
      contentContainerStyle={contentContainerStyle}
      ListHeaderComponent={
        <SectionHeader title="Cited guidelines and studies" style={tw`pt-3`} />
      }
      renderItem={({ item }) => (
        <View style={tw`mb-2`}>
          <SourceList sourceIds={[item.id]} />
        </View>
      )}
    />
  );
}

import { ScrollView } from 'react-native';
import tw from 'twrnc';

export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={tw`grow-0`}
      contentContainerStyle={tw`min-h-11 items-center gap-1.5 px-4`}
    >
      {children}
    </ScrollView>
  );
}

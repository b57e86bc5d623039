import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { useContentInsets } from '../hooks/useContentInsets';

/** A scrolling page, limited to a readable width. */
export function ScrollScreen({ children, ...scrollProps }) {
  const { styles } = useTheme();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[tw`grow items-center`, useContentInsets()]}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    >
      <View style={tw`w-full max-w-180 grow`}>{children}</View>
    </ScrollView>
  );
}

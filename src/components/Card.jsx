import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

export function Card({ style, ...viewProps }) {
  const { styles } = useTheme();
  return <View style={[styles.card, style]} {...viewProps} />;
}

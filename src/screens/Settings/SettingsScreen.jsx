import { ScrollScreen } from '../../components/ScrollScreen';

export function SettingsScreen() {
  return <ScrollScreen />;
}

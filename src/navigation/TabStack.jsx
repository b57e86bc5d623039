import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useTheme } from '../context/ThemeContext';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { SHARED_SCREENS } from './routes';
import { ScreenHeader } from './ScreenHeader';

const Stack = createNativeStackNavigator();

function renderScreenLayout({ navigation, children }) {
  const isPushed = navigation.getState().index > 0;
  return (
    <ErrorBoundary onBack={isPushed ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}

export function TabStack({ screens }) {
  const { colors } = useTheme();
  const screenOptions = {
    header: headerProps => <ScreenHeader {...headerProps} />,
    animation: useReducedMotion() ? 'none' : 'default',
    // From iOS 26 a swipe anywhere goes back, which would take the lesson pager's swipes.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.background },
  };
  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      screenLayout={renderScreenLayout}
    >
      {[...screens, ...SHARED_SCREENS].map(screen => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
}

import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ThemeProvider } from '../context/ThemeContext';
import { ToastProvider, useToast } from '../context/ToastContext';
import { useAppColorScheme } from '../hooks/useAppColorScheme';
import { selectPreferences } from '../redux/features/preferencesSlice';
import { selectStorageWarning } from '../redux/features/storageStatusSlice';
import { DisclaimerScreen } from '../screens/Disclaimer/DisclaimerScreen';
import { AppNavigator } from './AppNavigator';

function StorageWarningToast() {
  const showToast = useToast();
  const warning = useSelector(selectStorageWarning);
  useEffect(() => {
    if (warning) {
      showToast({ message: warning, tone: 'caution' });
    }
  }, [warning, showToast]);
  return null;
}

/** Shows the disclaimer until it is accepted, then the tabs. */
export function AppShell() {
  const colorScheme = useAppColorScheme();
  const isDisclaimerAccepted = useSelector(
    state => selectPreferences(state).disclaimerAccepted,
  );
  const hasDarkTop = colorScheme === 'dark' || !isDisclaimerAccepted;
  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar barStyle={hasDarkTop ? 'light-content' : 'dark-content'} />
      <ToastProvider>
        <ErrorBoundary>
          {isDisclaimerAccepted ? (
            <>
              <AppNavigator />
              <StorageWarningToast />
            </>
          ) : (
            <DisclaimerScreen />
          )}
        </ErrorBoundary>
      </ToastProvider>
    </ThemeProvider>
  );
}

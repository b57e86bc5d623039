import Globe from 'lucide-react-native/icons/globe';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { getUrlHost } from '../../utils/webUrl';
import { usePlatform } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import { usePageLoad } from './usePageLoad';

const MIN_VISIBLE_PROGRESS = 0.08;
/** Below this progress the web view has drawn nothing yet. */
const FIRST_PAINT_PROGRESS = 0.5;

function LoadingBar({ progress }) {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.max(progress, MIN_VISIBLE_PROGRESS));
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Loading the source page"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        tw`absolute inset-x-0 top-0 h-1`,
        { backgroundColor: colors.accentTint },
      ]}
    >
      <View
        style={[
          tw`h-1`,
          { width: `${percent}%`, backgroundColor: colors.accentFill },
        ]}
      />
    </View>
  );
}

export function SourcePageScreen({ navigation, route }) {
  const { PageLoader } = usePlatform();
  const { styles } = useTheme();
  const { url } = route.params;
  const { status, progress, currentUrl, loaderCallbacks, retryLoad } =
    usePageLoad(url);

  useLayoutEffect(
    () => navigation.setOptions({ title: getUrlHost(currentUrl) }),
    [navigation, currentUrl],
  );

  if (status === 'failed') {
    return (
      <ScrollScreen>
        <EmptyState
          icon={WifiOff}
          title="Source page unavailable offline"
          message="The page did not load. Everything else in the app works without a connection."
        >
          <Button
            label="Back"
            variant="secondary"
            testID="source-page-back"
            onPress={navigation.goBack}
          />
          <Button
            label="Retry"
            icon={RotateCcw}
            testID="source-page-retry"
            onPress={retryLoad}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.screen}>
      <PageLoader url={url} {...loaderCallbacks} />
      {status === 'loading' && progress < FIRST_PAINT_PROGRESS && (
        <EmptyState
          icon={Globe}
          title="Opening the source page"
          message="This is the only part of the app that needs a connection."
          style={[styles.screen, tw`absolute inset-0`]}
        />
      )}
      {status === 'loading' && <LoadingBar progress={progress} />}
    </SafeAreaView>
  );
}

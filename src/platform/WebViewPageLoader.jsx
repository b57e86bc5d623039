import { WebView } from 'react-native-webview';
import { isWebUrl } from '../content/webUrl';

// WebView hands a URL outside its whitelist to another app, so admit all and filter each request.
const ALL_ORIGINS = ['*'];

/** Shows the web page at `url` with no cookies kept, file access, location or media capture. */
export function WebViewPageLoader({
  url,
  onProgress,
  onNavigate,
  onLoad,
  onError,
}) {
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => isWebUrl(request.url)}
      incognito
      allowFileAccess={false}
      allowsLinkPreview={false}
      geolocationEnabled={false}
      mediaCapturePermissionGrantType="deny"
      setSupportMultipleWindows={false}
      thirdPartyCookiesEnabled={false}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={navigationState =>
        onNavigate(navigationState.url)
      }
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

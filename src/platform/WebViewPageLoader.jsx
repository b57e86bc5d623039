import { useState } from 'react';
import { WebView } from 'react-native-webview';
import { isWebUrl } from '../utils/webUrl';

// WebView hands a URL outside its whitelist to another app, so admit all and filter each request.
const ALL_ORIGINS = ['*'];
const CLEARTEXT_SCHEME = /^http:/i;

/** Shows the web page at `url` with no cookies kept, file access, location or media capture. */
export function WebViewPageLoader({
  url,
  onProgress,
  onNavigate,
  onLoad,
  onError,
}) {
  const [uri, setUri] = useState(url);

  function filterRequest({ url: requestUrl, isTopFrame }) {
    if (isTopFrame === false) {
      // iOS also asks about iframes, which start as about:blank or about:srcdoc.
      return isWebUrl(requestUrl) || requestUrl.startsWith('about:');
    }
    if (CLEARTEXT_SCHEME.test(requestUrl)) {
      // Both platforms block cleartext traffic, and a DOI may redirect to an http address.
      setUri(requestUrl.replace(CLEARTEXT_SCHEME, 'https:'));
      return false;
    }
    return isWebUrl(requestUrl);
  }

  return (
    <WebView
      source={{ uri }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={filterRequest}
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

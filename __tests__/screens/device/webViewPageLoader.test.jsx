import { act, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

NativeModules.RNCWebViewModule = {};
// The package reads its native module as it loads.
const { WebView } = require('react-native-webview');
const {
  WebViewPageLoader,
} = require('../../../src/platform/WebViewPageLoader');

const onError = jest.fn();
const getWebViewProps = () => screen.UNSAFE_getByType(WebView).props;
const isRequestAllowed = request =>
  getWebViewProps().onShouldStartLoadWithRequest(request);

beforeEach(() => {
  onError.mockClear();
  render(<WebViewPageLoader url="https://example.org/doi" onError={onError} />);
});

test.each([
  ['https://example.org/article', true, true],
  ['mailto:editor@example.org', true, false],
  ['about:srcdoc', false, true],
  ['market://details', false, false],
])(
  'a request for %s with isTopFrame %s is allowed: %s',
  (url, isTopFrame, isAllowed) => {
    expect(isRequestAllowed({ url, isTopFrame })).toBe(isAllowed);
  },
);

test('a redirect to http is loaded over https', () => {
  act(() => {
    isRequestAllowed({ url: 'http://example.org/article' });
  });
  expect(getWebViewProps().source).toEqual({
    uri: 'https://example.org/article',
  });
});

test.each([403, 404, 500])('status %d is reported as an error', statusCode => {
  getWebViewProps().onHttpError({ nativeEvent: { statusCode } });
  expect(onError).toHaveBeenCalledTimes(1);
});

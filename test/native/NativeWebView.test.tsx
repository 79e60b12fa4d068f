import { render, screen } from '@testing-library/react-native';
import { NativeWebView } from '../../src/services/device/native/NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'https://cuspline.example/d/dr-karim';

function renderWebView(props = {}) {
  render(<NativeWebView url={`${PAGE_URL}?lang=en`} {...props} />);
  return screen.root.props;
}

it.each(['?lang=en', '?lang=ar', '?lang=en#clinics'])(
  'loads the page with %s',
  suffix => {
    const { onShouldStartLoadWithRequest } = renderWebView();

    expect(onShouldStartLoadWithRequest({ url: PAGE_URL + suffix })).toBe(true);
  },
);

it.each(['tel:+20225190002', `${PAGE_URL}-2`])(
  'passes %s to onOpenLink instead of loading it',
  url => {
    const onOpenLink = jest.fn();
    const { onShouldStartLoadWithRequest } = renderWebView({ onOpenLink });

    expect(onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onOpenLink).toHaveBeenCalledWith(url);
  },
);

it.each([
  [503, 1],
  [404, 0],
])('reports status %i as %i errors', (statusCode, expectedErrorCount) => {
  const onError = jest.fn();

  renderWebView({ onError }).onHttpError({ nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(expectedErrorCount);
});

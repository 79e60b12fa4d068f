import { WebView } from 'react-native-webview';
import { isLinkWithinPage, type WebViewProps } from '../webViewServices';

// The library opens other schemes, such as tel:, by itself unless they are listed.
const ALL_ORIGINS = ['*'];

export function NativeWebView({
  accessibilityLabel,
  url,
  onOpenLink,
  onLoad,
  onError,
}: WebViewProps) {
  function shouldStartLoad(request: { url: string }): boolean {
    if (isLinkWithinPage(request.url, url)) {
      return true;
    }
    onOpenLink(request.url);
    return false;
  }

  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ uri: url }}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onLoad={onLoad}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        // The server answers 404 with a page of its own, and a failure with JSON.
        if (nativeEvent.statusCode !== 404) {
          onError();
        }
      }}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

import type { WebViewServices } from '../../src/services/device/webViewServices';
import { PreviewWebView } from './PreviewWebView';

export const webViewServices: WebViewServices = { WebView: PreviewWebView };

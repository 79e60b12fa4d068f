import type { WebViewServices } from '../webViewServices';
import { NativeWebView } from './NativeWebView';

export const webViewServices: WebViewServices = { WebView: NativeWebView };

import type { WebViewServices } from '../webViewServices';

export const webViewServices: WebViewServices = {};

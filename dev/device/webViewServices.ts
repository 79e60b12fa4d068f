import type { WebViewServices } from '../../src/services/device/webViewServices';

export const webViewServices: WebViewServices = {};

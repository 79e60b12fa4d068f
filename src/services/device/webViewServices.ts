import type { ComponentType } from 'react';

/** Shows one web page, with JavaScript off. The view fills its parent. */
export interface WebViewProps {
  accessibilityLabel: string;
  url: string;
  /** Called instead of following a link that leaves the page. */
  onOpenLink(url: string): void;
  onLoad(): void;
  onError(): void;
}

export interface WebViewServices {
  WebView: ComponentType<WebViewProps>;
}

/** Returns whether the two addresses differ only in their query string or fragment. */
export function isLinkWithinPage(linkUrl: string, pageUrl: string): boolean {
  return linkUrl.split(/[?#]/)[0] === pageUrl.split(/[?#]/)[0];
}

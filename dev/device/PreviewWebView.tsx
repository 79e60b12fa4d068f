import { useEffect, useEffectEvent, useState, type CSSProperties } from 'react';
import {
  isLinkWithinPage,
  type WebViewProps,
} from '../../src/services/device/webViewServices';

/** Fetches the page through the preview's proxy, and points its images and styles there too. */
async function fetchPageHtml(url: string): Promise<string> {
  const { pathname, search } = new URL(url);
  const response = await fetch(`/api${pathname}${search}`);
  if (response.status >= 500) {
    throw new Error(`${pathname} returned ${response.status}`);
  }
  const html = await response.text();
  return html.replace(/(<(?:img|link) [^>]*?(?:src|href)=")\//g, '$1/api/');
}

/** The pages forbid framing, so the frame shows a copy of the HTML. */
export function PreviewWebView({
  accessibilityLabel,
  url,
  onOpenLink,
  onLoad,
  onError,
}: WebViewProps) {
  const [currentUrl, setCurrentUrl] = useState(url);
  const [html, setHtml] = useState<string>();

  const onFetchError = useEffectEvent(onError);
  useEffect(() => {
    fetchPageHtml(currentUrl).then(setHtml, () => onFetchError());
  }, [currentUrl]);

  function followLink(link: HTMLAnchorElement) {
    const { href, hash } = new URL(link.getAttribute('href') ?? '', currentUrl);
    if (!isLinkWithinPage(href, url)) {
      onOpenLink(href);
    } else if (hash) {
      link.ownerDocument.querySelector(hash)?.scrollIntoView();
    } else {
      setCurrentUrl(href);
    }
  }

  function handleLoad(frame: HTMLIFrameElement) {
    frame.contentDocument?.querySelectorAll('a').forEach(link =>
      link.addEventListener('click', event => {
        event.preventDefault();
        followLink(link);
      }),
    );
    onLoad();
  }

  return html === undefined ? null : (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={frameStyle}
      onLoad={event => handleLoad(event.currentTarget)}
    />
  );
}

const frameStyle: CSSProperties = { flex: 1, border: 0 };

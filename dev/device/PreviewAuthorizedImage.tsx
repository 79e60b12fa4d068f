import axios, { isCancel } from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';
import type { AuthorizedImageProps } from '../../src/services/device/fileServices';

/** A browser's image element cannot send a header, so the content is fetched first. */
export function PreviewAuthorizedImage({
  url,
  authorization,
  onLoad,
  onError,
  ...props
}: AuthorizedImageProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const headers = { Authorization: authorization };
    axios.get<Blob>(url, { headers, signal, responseType: 'blob' }).then(
      ({ data }) => {
        const createdUrl = URL.createObjectURL(data);
        signal.addEventListener('abort', () => URL.revokeObjectURL(createdUrl));
        setObjectUrl(createdUrl);
        reportLoad();
      },
      (error: unknown) => {
        if (!isCancel(error)) {
          reportError();
        }
      },
    );
    return () => controller.abort();
  }, [url, authorization]);

  return objectUrl ? <Image {...props} source={{ uri: objectUrl }} /> : null;
}

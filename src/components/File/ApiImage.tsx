import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { selectIsOffline } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import { colors } from '../../styles';
import { Icon } from '../common';

interface ApiImageProps {
  /** The API path that serves the file, without a query string. */
  path: string;
  /** A thumbnail fits 640 pixels, and a photo 2048. */
  variant: 'thumbnail' | 'photo';
  /** Read by screen readers. Omit it for a decorative image. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

function ImageContent({
  url,
  resizeMode,
}: Pick<ApiImageProps, 'resizeMode'> & { url: string }) {
  const { AuthorizedImage, tokenStorage } = useDevice();
  const isOffline = useAppSelector(selectIsOffline);
  const [token, setToken] = useState<string | null>();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    tokenStorage.readSecret().then(setToken, () => setStatus('failed'));
  }, [tokenStorage]);

  // A failed image is requested again when the connection returns.
  useEffect(() => {
    if (!isOffline) {
      setStatus(current => (current === 'failed' ? 'loading' : current));
    }
  }, [isOffline]);

  return (
    <>
      {status === 'loading' && <Icon name="image-outline" size={24} />}
      {status === 'failed' && <Icon name="cloud-offline-outline" size={24} />}
      {token && status !== 'failed' ? (
        <AuthorizedImage
          url={url}
          authorization={`Bearer ${token}`}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      ) : null}
    </>
  );
}

/** An image that the API serves only with the bearer header. */
export function ApiImage({
  path,
  variant,
  label,
  resizeMode = 'cover',
  style,
}: ApiImageProps) {
  const url = `${useDevice().apiUrl}${path}?variant=${variant}`;
  return (
    <View
      accessible={label !== undefined}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      style={[styles.frame, style]}
    >
      <ImageContent key={url} url={url} resizeMode={resizeMode} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceTint,
    // A press that starts on the placeholder would be lost when the image replaces it.
    pointerEvents: 'box-only',
  },
});

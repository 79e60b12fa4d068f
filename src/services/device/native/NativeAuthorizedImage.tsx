import { Image } from 'react-native';
import type { AuthorizedImageProps } from '../fileServices';

export function NativeAuthorizedImage({
  url,
  authorization,
  ...props
}: AuthorizedImageProps) {
  // Android's image cache ignores Cache-Control, so only `reload` lets the server check access each time.
  return (
    <Image
      {...props}
      source={[
        {
          uri: url,
          headers: { Authorization: authorization },
          cache: 'reload',
        },
      ]}
    />
  );
}

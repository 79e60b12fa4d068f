import { radii } from '../../styles';
import { Avatar } from '../common';
import { ApiImage } from '../File/ApiImage';

interface PortraitProps {
  name: string;
  /** The initials of `name` are shown without it. */
  photoPath: string | null | undefined;
  size: number;
}

export function Portrait({ name, photoPath, size }: PortraitProps) {
  if (!photoPath) {
    return <Avatar name={name} size={size} />;
  }
  return (
    <ApiImage
      path={photoPath}
      variant="thumbnail"
      style={{ width: size, height: size, borderRadius: radii.pill }}
    />
  );
}

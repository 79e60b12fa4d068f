import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import { buildApiPath } from '../../services/api/buildApiPath';
import { colors, radii } from '../../styles';
import { Icon } from '../common';
import { ApiImage } from '../File/ApiImage';

export function getProductPhotoPath(
  organisationId: string,
  fileId: string,
): string {
  return buildApiPath('downloadProductPhoto', { organisationId, id: fileId });
}

interface ProductPhotoProps {
  fileId: string | null;
  size?: number;
}

export function ProductPhoto({ fileId, size = 56 }: ProductPhotoProps) {
  const organisation = useOrganisation();
  const style = [styles.frame, { width: size, height: size }];
  return fileId ? (
    <ApiImage
      path={getProductPhotoPath(organisation.id, fileId)}
      variant="thumbnail"
      style={style}
    />
  ) : (
    <View style={style}>
      <Icon name="cube-outline" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceTint,
  },
});

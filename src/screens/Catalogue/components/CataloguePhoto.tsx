import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet, Touchable } from '../../../components/common';
import { ApiImage } from '../../../components/File/ApiImage';
import {
  getProductPhotoPath,
  ProductPhoto,
} from '../../../components/Product/ProductPhoto';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { CatalogueProduct } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { radii } from '../../../styles';

/** A product's thumbnail, which opens its photo at full width. */
export function CataloguePhoto({ product }: { product: CatalogueProduct }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const sheet = useDisclosure();
  const { name, photoFileId } = product;
  const thumbnail = <ProductPhoto fileId={photoFileId} size={44} />;
  if (!photoFileId) {
    return thumbnail;
  }
  return (
    <>
      <Touchable
        aria-label={t('products.viewPhoto', { name })}
        onPress={sheet.open}
      >
        {thumbnail}
      </Touchable>
      {sheet.isOpen && (
        <BottomSheet title={name} onClose={sheet.close}>
          <ApiImage
            path={getProductPhotoPath(organisation.id, photoFileId)}
            variant="photo"
            label={name}
            resizeMode="contain"
            style={styles.photo}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.card },
});

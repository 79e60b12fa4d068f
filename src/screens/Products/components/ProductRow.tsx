import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  DenseRow,
  IconButton,
  type DenseRowProps,
} from '../../../components/common';
import { ProductPhoto } from '../../../components/Product/ProductPhoto';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Product } from '../../../services/api/generated';
import { i18n } from '../../../utils/language/i18n';
import { formatMoney } from '../../../utils/money';
import { isolateLtr, joinDetails } from '../../../utils/text';

function getStockCaption({
  stock,
  lowStockThreshold,
}: Product): Pick<DenseRowProps, 'caption' | 'captionColor'> {
  if (stock === 0) {
    return {
      caption: i18n.t('products.stockLevels.out'),
      captionColor: 'danger',
    };
  }
  return stock <= lowStockThreshold
    ? {
        caption: i18n.t('products.onlyLeft', { stock }),
        captionColor: 'warning',
      }
    : { caption: i18n.t('products.inStock', { stock }) };
}

interface ProductRowProps {
  product: Product;
  onRestock(): void;
}

export function ProductRow({ product, onRestock }: ProductRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  return (
    <DenseRow
      leading={<ProductPhoto fileId={product.photoFileId} size={40} />}
      title={product.name}
      subtitle={joinDetails(isolateLtr(product.sku), product.category)}
      value={formatMoney(product.price, organisation)}
      {...getStockCaption(product)}
      action={
        <IconButton
          icon="add-circle-outline"
          label={t('products.restockNamed', { name: product.name })}
          onPress={onRestock}
        />
      }
      onPress={() =>
        navigation.navigate('ProductForm', { productId: product.id })
      }
    />
  );
}

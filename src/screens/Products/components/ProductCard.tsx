import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  IconButton,
  Row,
  StatusBadge,
  Touchable,
} from '../../../components/common';
import { ProductPhoto } from '../../../components/Product/ProductPhoto';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Product } from '../../../services/api/generated';
import { layout, spacing } from '../../../styles';
import { formatMoney } from '../../../utils/money';
import { isolateLtr } from '../../../utils/text';

function StockBadge({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { stock, lowStockThreshold } = product;
  if (stock === 0) {
    return <StatusBadge tone="danger" label={t('products.stockLevels.out')} />;
  }
  return stock <= lowStockThreshold ? (
    <StatusBadge tone="warning" label={t('products.onlyLeft', { stock })} />
  ) : (
    <StatusBadge tone="success" label={t('products.inStock', { stock })} />
  );
}

interface ProductCardProps {
  product: Product;
  onRestock(): void;
}

export function ProductCard({ product, onRestock }: ProductCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.product}
        onPress={() =>
          navigation.navigate('ProductForm', { productId: product.id })
        }
      >
        <ProductPhoto fileId={product.photoFileId} size={64} />
        <View style={layout.fill}>
          <AppText variant="label">{product.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {isolateLtr(product.sku)}
          </AppText>
          <Row style={styles.figures}>
            <AppText variant="value">
              {formatMoney(product.price, organisation)}
            </AppText>
            <StockBadge product={product} />
          </Row>
        </View>
      </Touchable>
      <IconButton
        icon="add-circle-outline"
        label={t('products.restockNamed', { name: product.name })}
        onPress={onRestock}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
  product: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  figures: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import {
  useDeleteProductMutation,
  type Product,
} from '../../../services/api/generated';
import { useDeletion } from '../../../shared/hooks/useDeletion';

interface ProductMenuProps {
  product: Product;
  onDeleted(): void;
}

export function ProductMenu({ product, onDeleted }: ProductMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useDeletion();
  const [deleteProduct] = useDeleteProductMutation();
  const { id, storeId: organisationId, name } = product;

  function handleDelete() {
    return confirmDeletion({
      title: t('products.delete'),
      message: t('products.deleteMessage', { name }),
      run: () => deleteProduct({ organisationId, id }).unwrap().then(onDeleted),
      successMessage: t('products.deleted'),
    });
  }

  return (
    <MenuButton
      title={name}
      items={[
        {
          icon: 'people-outline',
          title: t('groupBuys.new'),
          onPress: () => navigation.navigate('GroupBuyForm', { productId: id }),
        },
        {
          icon: 'trash-outline',
          title: t('products.delete'),
          isDestructive: true,
          onPress: handleDelete,
        },
      ]}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  Card,
  EmptyState,
  FormScreen,
  IconButton,
  InfoRow,
  ListCard,
  Screen,
  TextField,
} from '../../components/common';
import { buildAcceptanceProps } from '../../components/Order/buildAcceptanceProps';
import { sumLines } from '../../components/Order/cart';
import { useCarts } from '../../components/Order/useCart';
import { useCartOutcome } from '../../components/Order/useCartOutcome';
import { useConfirmation } from '../../contexts/DialogContext';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import { useCreateOrderMutation } from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { useApiForm } from '../../shared/hooks/useApiForm';
import type { CartStore } from '../../shared/redux/cartsSlice';
import { formatMoney } from '../../utils/money';
import { CartLineRow } from './components/CartLineRow';
import { useRepricedCart } from './components/useRepricedCart';

interface StoreCartProps extends RootScreenProps<'Cart'> {
  store: CartStore;
}

function StoreCart({ store, route, navigation }: StoreCartProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const clinic = useOrganisation();
  const { omittedNames = [] } = route.params;
  const cart = useRepricedCart(store);
  const [createOrder] = useCreateOrderMutation();

  const form = useApiForm({
    defaultValues: { note: '' },
    async onSubmit({ note }, idempotency) {
      const lines = cart.lines.map(({ productId, qty, unitPrice }) => ({
        productId,
        qty,
        expectedUnitPrice: unitPrice,
      }));
      const cartKey = await cart.markSent();
      const order = await createOrder({
        organisationId: clinic.id,
        ...idempotency,
        body: { storeId: store.id, lines, note, cartKey },
      }).unwrap();
      showToast(t('orders.placed', { number: order.number }));
      navigation.replace('OrderDetail', { orderId: order.id });
      cart.removeOrderedLines(order);
    },
  });
  const { placedOrder, hasCheckFailed } = useCartOutcome(store, {
    isSending: form.formState.isSubmitting,
  });

  function discardCart() {
    cart.setLines([]);
    navigation.goBack();
  }

  async function confirmClearing() {
    const isConfirmed = await requestConfirmation({
      title: t('orders.cart.clear'),
      message: t('orders.cart.clearMessage', { name: store.name }),
      confirmLabel: t('orders.cart.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cart.setLines([]);
    }
  }

  const header = { title: t('orders.cart.title'), subtitle: store.name };
  const total = formatMoney(sumLines(cart.currentLines), store);
  const browseAction = {
    label: t('orders.cart.addProducts'),
    onPress: () => navigation.popTo('Catalogue', { storeId: store.id }),
  };

  if (placedOrder) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="checkmark-circle-outline"
          message={t('orders.cart.alreadyOrdered', {
            number: placedOrder.number,
          })}
          action={{
            label: t('orders.cart.viewOrder'),
            onPress: () =>
              navigation.replace('OrderDetail', { orderId: placedOrder.id }),
          }}
        />
      </Screen>
    );
  }

  if (cart.lines.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="cart-outline"
          message={t('orders.cart.empty')}
          action={browseAction}
        />
      </Screen>
    );
  }

  if (cart.isStoreUnlisted) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="storefront-outline"
          message={t('orders.cart.storeUnlisted')}
          action={{ label: t('orders.cart.clear'), onPress: discardCart }}
        />
      </Screen>
    );
  }

  const actionProps = cart.hasChanges
    ? buildAcceptanceProps(form, t('orders.cart.changed', { total }), () =>
        cart.setLines(cart.currentLines),
      )
    : { form, submitLabel: t('orders.cart.placeOrder', { total }) };

  return (
    <FormScreen
      {...header}
      {...actionProps}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('orders.cart.clear')}
          onPress={confirmClearing}
        />
      }
    >
      {hasCheckFailed && (
        <Banner tone="warning" message={t('orders.cart.outcomeUnknown')} />
      )}
      {omittedNames.map((name, index) => (
        <Banner
          key={index}
          tone="warning"
          message={t('orders.cart.unavailable', { name })}
        />
      ))}
      <ListCard>
        {cart.lines.map(line => (
          <CartLineRow
            key={line.productId}
            store={store}
            line={line}
            currentLine={cart.findCurrentLine(line.productId)}
            onChangeQty={qty => cart.setQty(line.productId, qty)}
          />
        ))}
        <Button variant="text" icon="add" {...browseAction} />
      </ListCard>
      <Card>
        <InfoRow icon="cash-outline" label={t('orders.total')} value={total} />
        <InfoRow
          icon="location-outline"
          label={t('orders.parties.clinic')}
          value={clinic.address}
        />
        <TextField
          control={form.control}
          name="note"
          label={t('orders.cart.note')}
          maxLength={inputLimits.createOrder.note.maxLength}
          multiline
        />
        <AppText variant="caption" color="textSecondary">
          {t('orders.cart.payment')}
        </AppText>
      </Card>
    </FormScreen>
  );
}

export function CartScreen(props: RootScreenProps<'Cart'>) {
  const { t } = useTranslation();
  const { storeId } = props.route.params;
  const storedCart = useCarts().find(cart => cart.store.id === storeId);
  // An ordered or cleared cart is deleted, while the screen still names its store.
  const [store] = useState(storedCart?.store);

  return store ? (
    <StoreCart {...props} store={store} />
  ) : (
    <Screen title={t('orders.cart.title')}>
      <EmptyState icon="cart-outline" message={t('orders.cart.empty')} />
    </Screen>
  );
}

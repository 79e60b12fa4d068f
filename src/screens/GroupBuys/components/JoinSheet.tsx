import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  FormSheet,
  InfoRow,
  IntegerField,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useJoinGroupBuyMutation,
  type GroupBuy,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney } from '../../../utils/money';
import { JoinTotals } from './JoinTotals';

interface JoinSheetProps {
  groupBuy: GroupBuy;
  onClose(): void;
}

export function JoinSheet({ groupBuy, onClose }: JoinSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisationId = useOrganisation().id;
  const [joinGroupBuy] = useJoinGroupBuyMutation();
  const { id, unitPrice, ownQty, joinedQty, minQty } = groupBuy;
  const [initialUnitPrice] = useState(unitPrice);

  const form = useApiForm({
    record: groupBuy,
    defaultValues: { qty: ownQty?.toString() ?? '' },
    async onSubmit(values, idempotency) {
      const body = { qty: Number(values.qty), version: form.loadedVersion };
      await joinGroupBuy({ organisationId, id, ...idempotency, body }).unwrap();
      showToast(ownQty ? t('common.saved') : t('groupBuys.joined'));
      onClose();
    },
  });
  const qtyText = useWatch({ control: form.control, name: 'qty' });
  const qty = /^\d{1,4}$/.test(qtyText) ? Number(qtyText) : 0;
  const isFinal = joinedQty - (ownQty ?? 0) + qty >= minQty;
  const price = formatMoney(unitPrice, groupBuy);
  const oldPrice = formatMoney(initialUnitPrice, groupBuy);

  return (
    <FormSheet
      title={groupBuy.productName}
      form={form}
      submitLabel={ownQty ? t('common.save') : t('groupBuys.confirmJoin')}
      onClose={onClose}
    >
      {unitPrice !== initialUnitPrice && (
        <Banner
          tone="warning"
          message={t('orders.cart.priceChanged', { oldPrice, price })}
        />
      )}
      <IntegerField
        control={form.control}
        name="qty"
        label={t('common.quantity')}
        min={inputLimits.joinGroupBuy.qty.minimum}
        max={inputLimits.joinGroupBuy.qty.maximum}
        isRequired
      />
      <InfoRow
        icon="pricetag-outline"
        label={t('groupBuys.unitPrice')}
        value={price}
      />
      <InfoRow
        icon="storefront-outline"
        label={t('groupBuys.listPrice')}
        value={groupBuy.listPrice && formatMoney(groupBuy.listPrice, groupBuy)}
      />
      <JoinTotals groupBuy={groupBuy} qty={qty} />
      {isFinal ? (
        <Banner tone="warning" message={t('groupBuys.joinIsFinal')} />
      ) : (
        <Banner tone="info" message={t('groupBuys.joinIsChangeable')} />
      )}
    </FormSheet>
  );
}

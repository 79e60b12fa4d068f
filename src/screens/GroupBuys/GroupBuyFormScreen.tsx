import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Banner,
  Card,
  Columns,
  DateTimeField,
  FormScreen,
  IntegerField,
  LoadingScreen,
} from '../../components/common';
import { getSaving } from '../../components/GroupBuy/groupBuyState';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetGroupBuyQuery,
  useGetProductQuery,
} from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { isAwaitingData } from '../../services/api/queryStatus';
import { getToday } from '../../utils/dates';
import { formatMoney, parseAmount } from '../../utils/money';
import { ProductField } from './components/ProductField';
import {
  useGroupBuyForm,
  type GroupBuyFormProps,
} from './components/useGroupBuyForm';

function GroupBuyForm(props: GroupBuyFormProps) {
  const { t } = useTranslation();
  const store = useOrganisation();
  const { groupBuy } = props;
  const form = useGroupBuyForm(props);
  const { control } = form;
  const [product, priceText] = useWatch({
    control,
    name: ['product', 'unitPrice'],
  });

  function getPriceHint(): string | undefined {
    const listPrice = groupBuy?.listPrice ?? product?.price;
    if (!listPrice) {
      return undefined;
    }
    const price = formatMoney(listPrice, store);
    const unitPrice = parseAmount(priceText, store.fractionDigits).amount;
    if (!unitPrice) {
      return t('groupBuys.priceHints.blank', { price });
    }
    const saving = getSaving({ listPrice, unitPrice });
    return saving
      ? t('groupBuys.priceHints.saving', { price, percent: saving.percent })
      : t('groupBuys.priceHints.noSaving', { price });
  }

  return (
    <FormScreen
      title={groupBuy ? t('groupBuys.edit') : t('groupBuys.new')}
      subtitle={groupBuy?.productName}
      form={form}
      submitLabel={groupBuy ? t('common.save') : t('groupBuys.start')}
    >
      <Card>
        {!groupBuy && (
          <ProductField
            control={control}
            name="product"
            label={t('groupBuys.product')}
          />
        )}
        <AmountField
          control={control}
          name="unitPrice"
          label={t('groupBuys.unitPrice')}
          hint={getPriceHint()}
          currencyFormat={store}
          isRequired
        />
        <IntegerField
          control={control}
          name="minQty"
          label={t('groupBuys.minQty')}
          hint={t('groupBuys.minQtyHint')}
          min={inputLimits.createGroupBuy.minQty.minimum}
          max={inputLimits.createGroupBuy.minQty.maximum}
          isRequired
        />
        <Columns>
          <DateTimeField
            control={control}
            name="date"
            mode="date"
            label={t('groupBuys.deadline')}
            minimumDate={getToday(store.timeZone)}
            isRequired
          />
          <DateTimeField
            control={control}
            name="time"
            mode="time"
            label={t('groupBuys.deadlineTime')}
            isRequired
          />
        </Columns>
        <Banner
          tone="info"
          icon="lock-closed-outline"
          message={t('groupBuys.termsHint')}
        />
      </Card>
    </FormScreen>
  );
}

export function GroupBuyFormScreen({ route }: RootScreenProps<'GroupBuyForm'>) {
  const { t } = useTranslation();
  const organisationId = useOrganisation().id;
  const { groupBuyId, productId } = route.params;
  const groupBuyQuery = useGetGroupBuyQuery(
    groupBuyId ? { organisationId, id: groupBuyId } : skipToken,
  );
  const productQuery = useGetProductQuery(
    productId ? { organisationId, id: productId } : skipToken,
  );
  const awaitedQuery = [groupBuyQuery, productQuery].find(isAwaitingData);
  return awaitedQuery ? (
    <LoadingScreen
      title={groupBuyId ? t('groupBuys.edit') : t('groupBuys.new')}
      query={awaitedQuery}
    />
  ) : (
    <GroupBuyForm
      groupBuy={groupBuyQuery.currentData}
      product={productQuery.currentData}
    />
  );
}

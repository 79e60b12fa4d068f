import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateGroupBuyMutation,
  useUpdateGroupBuyMutation,
  type GroupBuy,
  type Product,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import {
  addToDate,
  getInstant,
  getLocalDate,
  getLocalTime,
  getToday,
} from '../../../utils/dates';

const DEFAULT_DURATION_DAYS = 7;

function getTermValues(groupBuy: GroupBuy | undefined, timeZone: string) {
  if (!groupBuy) {
    const date = addToDate(getToday(timeZone), DEFAULT_DURATION_DAYS, 'days');
    return { unitPrice: '', minQty: '', date, time: '18:00' };
  }
  return {
    unitPrice: groupBuy.unitPrice,
    minQty: String(groupBuy.minQty),
    date: getLocalDate(groupBuy.deadline, timeZone),
    time: getLocalTime(groupBuy.deadline, timeZone),
  };
}

export interface GroupBuyFormProps {
  /** The group buy to edit. Without it, the form creates one. */
  groupBuy?: GroupBuy;
  /** The product that a new group buy starts with. */
  product?: Product;
}

export function useGroupBuyForm({ groupBuy, product }: GroupBuyFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { id: organisationId, timeZone } = useOrganisation();
  const [createGroupBuy] = useCreateGroupBuyMutation();
  const [updateGroupBuy] = useUpdateGroupBuyMutation();

  function getTerms(values: ReturnType<typeof getTermValues>) {
    return {
      unitPrice: values.unitPrice,
      minQty: Number(values.minQty),
      deadline: getInstant(values.date, values.time, timeZone),
    };
  }

  const form = useApiForm({
    record: groupBuy,
    defaultValues: {
      product: product ?? null,
      ...getTermValues(groupBuy, timeZone),
    },
    fieldNames: { deadline: 'time' },
    async onSubmit(values, idempotency) {
      if (groupBuy) {
        await updateGroupBuy({
          organisationId,
          id: groupBuy.id,
          ...idempotency,
          body: form.getChanges(getTerms),
        }).unwrap();
        showToast(t('common.saved'));
      } else if (values.product) {
        const body = { productId: values.product.id, ...getTerms(values) };
        await createGroupBuy({ organisationId, ...idempotency, body }).unwrap();
        showToast(t('groupBuys.started'));
      }
      navigation.goBack();
    },
  });
  return form;
}

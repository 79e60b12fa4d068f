import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getInvoiceLine,
  isBillable,
} from '../../../components/Plan/planBilling';
import {
  useCreateInvoiceMutation,
  type Patient,
  type PlanItem,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

/** Selects plan items and turns them into a draft invoice. */
export function usePlanBilling(patient: Patient, items: PlanItem[]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const [createInvoice] = useCreateInvoiceMutation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedItems = items.filter(
    item => isBillable(item) && selectedIds.includes(item.id),
  );

  function toggleItem({ id }: PlanItem) {
    setSelectedIds(ids =>
      ids.includes(id)
        ? ids.filter(selectedId => selectedId !== id)
        : [...ids, id],
    );
  }

  // A retry needs no idempotency key: the server refuses an item that is already on an invoice.
  async function createDraftInvoice() {
    const invoice = await createInvoice({
      organisationId: patient.clinicId,
      body: { patientId: patient.id, lines: selectedItems.map(getInvoiceLine) },
    }).unwrap();
    setSelectedIds([]);
    navigation.navigate('InvoiceDetail', { invoiceId: invoice.id });
  }

  return {
    selectedItems,
    toggleItem,
    invoiceSelectedItems: () =>
      runAction({
        run: createDraftInvoice,
        successMessage: t('plans.invoiceCreated'),
      }),
  };
}

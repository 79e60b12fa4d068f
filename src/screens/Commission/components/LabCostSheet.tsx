import { useTranslation } from 'react-i18next';
import { AmountField, FormSheet, InfoRow } from '../../../components/common';
import { formatChargedWork } from '../../../components/LabCase/chargedCaseText';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useSetLabCaseCostMutation,
  type CommissionLabCost,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatMoney } from '../../../utils/money';

interface LabCostSheetProps {
  cost: CommissionLabCost;
  onClose(): void;
}

/** Asks the owner what a case that is priced in another currency cost in the clinic's. */
export function LabCostSheet({ cost, onClose }: LabCostSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const clinic = useOrganisation();
  const [setCost] = useSetLabCaseCostMutation();
  const form = useApiForm({
    record: cost,
    defaultValues: { amount: cost.amount ?? '' },
    async onSubmit({ amount }, idempotency) {
      await setCost({
        organisationId: clinic.id,
        id: cost.labCase.id,
        ...idempotency,
        body: { amount, version: form.loadedVersion },
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={formatChargedWork(cost.labCase)}
      form={form}
      onClose={onClose}
    >
      <InfoRow
        icon="pricetag-outline"
        label={t('commission.cost.price')}
        value={formatMoney(cost.price, cost)}
      />
      <AmountField
        control={form.control}
        name="amount"
        label={t('commission.cost.amount')}
        hint={t('commission.cost.hint')}
        currencyFormat={clinic}
        isRequired
      />
    </FormSheet>
  );
}

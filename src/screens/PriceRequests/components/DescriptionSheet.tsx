import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useUpdatePriceComparisonMutation,
  type PriceComparison,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { DescriptionField } from './DescriptionField';

interface DescriptionSheetProps {
  comparison: PriceComparison;
  onClose(): void;
}

export function DescriptionSheet({
  comparison,
  onClose,
}: DescriptionSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [updateComparison] = useUpdatePriceComparisonMutation();
  const form = useApiForm({
    record: comparison,
    defaultValues: { description: comparison.description },
    async onSubmit(values, idempotency) {
      await updateComparison({
        organisationId,
        id: comparison.id,
        ...idempotency,
        body: { ...values, version: form.loadedVersion },
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('priceRequests.edit')} form={form} onClose={onClose}>
      <DescriptionField control={form.control} name="description" />
    </FormSheet>
  );
}

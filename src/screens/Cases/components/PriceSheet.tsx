import { useTranslation } from 'react-i18next';
import { AmountField, FormSheet } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useUpdateLabCaseMutation,
  type LabCase,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { CostBearerField } from './CostBearerField';

interface PriceSheetProps {
  labCase: LabCase;
  title: string;
  onClose(): void;
}

export function PriceSheet({ labCase, title, onClose }: PriceSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [updateLabCase] = useUpdateLabCaseMutation();
  const form = useApiForm({
    record: labCase,
    defaultValues: {
      price: labCase.price ?? '',
      costBearer: labCase.remakeCostBearer,
    },
    async onSubmit({ price, costBearer }, idempotency) {
      await updateLabCase({
        organisationId,
        id: labCase.id,
        ...idempotency,
        body: {
          remakeCostBearer: costBearer ?? undefined,
          price: costBearer === 'provider' ? undefined : price || null,
          version: form.loadedVersion,
        },
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      {labCase.remakeCostBearer && (
        <CostBearerField
          control={form.control}
          name="costBearer"
          labCase={labCase}
        />
      )}
      {form.watch('costBearer') !== 'provider' && (
        <AmountField
          control={form.control}
          name="price"
          label={t('common.price')}
          hint={t('cases.price.hint')}
          currencyFormat={labCase}
        />
      )}
    </FormSheet>
  );
}

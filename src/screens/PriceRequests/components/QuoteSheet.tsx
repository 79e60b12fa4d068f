import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Columns,
  ExpandableText,
  FormSheet,
  IntegerField,
  TextField,
} from '../../../components/common';
import { useToast } from '../../../contexts/ToastContext';
import {
  useQuotePriceRequestMutation,
  type PriceRequest,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface QuoteSheetProps {
  request: PriceRequest;
  onClose(): void;
}

export function QuoteSheet({ request, onClose }: QuoteSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [quotePriceRequest] = useQuotePriceRequestMutation();
  const form = useApiForm({
    record: request,
    defaultValues: {
      quotePrice: request.quotePrice ?? '',
      leadDays: request.leadDays?.toString() ?? '',
      note: request.note,
    },
    async onSubmit(values, idempotency) {
      await quotePriceRequest({
        organisationId: request.toOrgId,
        id: request.id,
        ...idempotency,
        body: {
          ...values,
          leadDays: Number(values.leadDays),
          version: form.loadedVersion,
        },
      }).unwrap();
      showToast(t('priceRequests.quoteSent'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('priceRequests.quoteFor', { name: request.clinicName })}
      form={form}
      submitLabel={t('priceRequests.sendQuote')}
      onClose={onClose}
    >
      <ExpandableText
        text={request.description}
        collapsedLineCount={3}
        color="textSecondary"
      />
      <Columns>
        <AmountField
          control={form.control}
          name="quotePrice"
          label={t('common.price')}
          currencyFormat={request}
          isRequired
        />
        <IntegerField
          control={form.control}
          name="leadDays"
          label={t('priceRequests.leadDays')}
          min={inputLimits.quotePriceRequest.leadDays.minimum}
          max={inputLimits.quotePriceRequest.leadDays.maximum}
          isRequired
        />
      </Columns>
      <TextField
        control={form.control}
        name="note"
        label={t('priceRequests.note')}
        multiline
        maxLength={inputLimits.quotePriceRequest.note.maxLength}
      />
    </FormSheet>
  );
}

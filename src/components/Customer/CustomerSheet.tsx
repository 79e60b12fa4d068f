import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import {
  useCreateCustomerMutation,
  useDeleteCustomerMutation,
  useUpdateCustomerMutation,
  type Customer,
} from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { DeleteRow, FormSheet, PhoneField, TextField } from '../common';

interface CustomerSheetProps {
  /** Omitted for a new customer. */
  customer?: Customer;
  onCreated?(customer: Customer): void;
  onClose(): void;
}

export function CustomerSheet({
  customer,
  onCreated,
  onClose,
}: CustomerSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, country } = useOrganisation();
  const [createCustomer] = useCreateCustomerMutation();
  const [updateCustomer] = useUpdateCustomerMutation();
  const [deleteCustomer] = useDeleteCustomerMutation();

  const form = useApiForm({
    record: customer,
    defaultValues: { name: customer?.name ?? '', phone: customer?.phone ?? '' },
    async onSubmit(values, idempotency) {
      if (customer) {
        await updateCustomer({
          organisationId,
          id: customer.id,
          ...idempotency,
          body: form.getChanges(),
        }).unwrap();
      } else {
        const newCustomer = await createCustomer({
          organisationId,
          ...idempotency,
          body: values,
        }).unwrap();
        onCreated?.(newCustomer);
      }
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={customer ? t('customers.edit') : t('customers.new')}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        maxLength={inputLimits.createCustomer.name.maxLength}
        isRequired
      />
      <PhoneField
        control={form.control}
        name="phone"
        label={t('common.phone')}
        defaultCountry={country}
        isRequired
      />
      {customer && (
        <DeleteRow
          title={t('customers.delete')}
          message={t('customers.deleteMessage', { name: customer.name })}
          successMessage={t('customers.deleted')}
          onDelete={() =>
            deleteCustomer({ organisationId, id: customer.id })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}

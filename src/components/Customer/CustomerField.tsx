import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Customer } from '../../services/api/generated';
import { useListCustomersPages } from '../../services/api/generatedPages';
import { formatPhoneNumber } from '../../utils/phone';
import {
  Avatar,
  BottomSheet,
  FieldFrame,
  ListRow,
  PagedList,
  PickerBox,
  SearchField,
  Toolbar,
  type FieldProps,
} from '../common';
import type { PartnerReference } from '../Partner/PartnerField';
import { CustomerSheet } from './CustomerSheet';

interface CustomerPickerProps {
  onSelect(customer: Customer): void;
  onCreate(): void;
  onClose(): void;
}

function CustomerPicker({ onSelect, onCreate, onClose }: CustomerPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const customers = useListCustomersPages({
    organisationId: useOrganisation().id,
    query,
  });
  return (
    <BottomSheet title={t('customers.choose')} hasList onClose={onClose}>
      <Toolbar>
        <SearchField placeholder={t('customers.search')} onSearch={setQuery} />
      </Toolbar>
      <PagedList
        query={customers}
        renderItem={customer => (
          <ListRow
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            subtitle={formatPhoneNumber(customer.phone)}
            onPress={() => onSelect(customer)}
          />
        )}
        mainAction={{ label: t('customers.new'), onPress: onCreate }}
        emptyState={{
          icon: 'people-outline',
          message: query ? t('common.noMatches') : t('customers.empty'),
        }}
      />
    </BottomSheet>
  );
}

/** A required field whose form value is a `PartnerReference`. It can also add the customer. */
export function CustomerField<Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values>, 'control' | 'name'>) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'picker' | 'form'>();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: ({ id }: PartnerReference) =>
        id !== '' || t('common.fieldErrors.required'),
    },
  });
  const selectedCustomer: PartnerReference = field.value;
  const label = t('customers.customer');

  function closeSheet() {
    setOpenSheet(undefined);
  }

  function selectCustomer(customer: Customer) {
    closeSheet();
    field.onChange({ id: customer.id, name: customer.name });
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      hint={t('customers.hint')}
      errorMessage={fieldState.error?.message}
    >
      <PickerBox
        label={label}
        icon="person-outline"
        text={selectedCustomer.name}
        hasError={fieldState.invalid}
        onPress={() => setOpenSheet('picker')}
      />
      {openSheet === 'picker' && (
        <CustomerPicker
          onSelect={selectCustomer}
          onCreate={() => setOpenSheet('form')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'form' && (
        <CustomerSheet onCreated={selectCustomer} onClose={closeSheet} />
      )}
    </FieldFrame>
  );
}

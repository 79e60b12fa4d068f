import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, SearchField, Toolbar } from '../../../components/common';
import { InvoiceList } from '../../../components/Invoice/InvoiceList';
import type { InvoiceStatus } from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';

export function InvoicesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<InvoiceStatus>();
  const statusOptions = enumValues.InvoiceStatus.map(value => ({
    value,
    label: t(`money.statuses.${value}`),
  }));
  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('money.search')} onSearch={setQuery} />
        <FilterChips
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <InvoiceList
        status={status}
        query={query}
        mainAction={{
          label: t('money.newInvoice'),
          onPress: () => navigation.navigate('InvoiceForm', {}),
        }}
      />
    </>
  );
}

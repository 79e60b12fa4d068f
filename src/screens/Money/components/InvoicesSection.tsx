import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FilterChips,
  PagedList,
  SearchField,
  Toolbar,
} from '../../../components/common';
import { InvoiceRow } from '../../../components/Invoice/InvoiceRow';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { InvoiceStatus } from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { useListInvoicesPages } from '../../../services/api/generatedPages';

export function InvoicesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<InvoiceStatus>();
  const invoices = useListInvoicesPages({
    organisationId: useOrganisation().id,
    status,
    query: query || undefined,
  });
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
      <PagedList
        query={invoices}
        isDense
        hasStatelessRows
        renderItem={invoice => <InvoiceRow invoice={invoice} />}
        emptyState={
          query
            ? { icon: 'search-outline', message: t('common.noMatches') }
            : {
                icon: 'receipt-outline',
                message: status
                  ? t('money.noInvoicesWithStatus')
                  : t('money.noInvoices'),
              }
        }
        mainAction={{
          label: t('money.newInvoice'),
          onPress: () => navigation.navigate('InvoiceForm', {}),
        }}
      />
    </>
  );
}

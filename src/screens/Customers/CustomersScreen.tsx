import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DenseRow,
  PagedList,
  Row,
  Screen,
  SearchField,
  Toolbar,
} from '../../components/common';
import { ContactIcons } from '../../components/Contact/ContactIcons';
import { CustomerSheet } from '../../components/Customer/CustomerSheet';
import { useOrganisation } from '../../contexts/SessionContext';
import { useListCustomersPages } from '../../services/api/generatedPages';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { useSelectedItem } from '../../shared/hooks/useSelectedItem';
import { formatPhoneNumber } from '../../utils/phone';

/** A provider's customers that have not joined. */
export function CustomersScreen() {
  const { t } = useTranslation();
  const newCustomerSheet = useDisclosure();
  const [query, setQuery] = useState('');
  const customers = useListCustomersPages({
    organisationId: useOrganisation().id,
    query,
  });
  const [editedCustomer, setEditedCustomer] = useSelectedItem(
    customers.items,
    'id',
  );
  return (
    <Screen title={t('customers.title')} subtitle={t('customers.notJoined')}>
      <Toolbar>
        <SearchField placeholder={t('customers.search')} onSearch={setQuery} />
      </Toolbar>
      <PagedList
        isDense
        query={customers}
        renderItem={customer => (
          <DenseRow
            title={customer.name}
            subtitle={formatPhoneNumber(customer.phone)}
            action={
              <Row>
                <ContactIcons phone={customer.phone} />
              </Row>
            }
            onPress={() => setEditedCustomer(customer)}
          />
        )}
        mainAction={{
          label: t('customers.new'),
          onPress: newCustomerSheet.open,
        }}
        emptyState={{
          icon: 'people-outline',
          message: query ? t('common.noMatches') : t('customers.empty'),
        }}
      />
      {newCustomerSheet.isOpen && (
        <CustomerSheet onClose={newCustomerSheet.close} />
      )}
      {editedCustomer && (
        <CustomerSheet
          customer={editedCustomer}
          onClose={() => setEditedCustomer(undefined)}
        />
      )}
    </Screen>
  );
}

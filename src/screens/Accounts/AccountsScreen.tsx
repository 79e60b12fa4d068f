import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  QueryView,
  SearchField,
  Toolbar,
  VirtualList,
} from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation } from '../../contexts/SessionContext';
import { useListPartnerAccountsQuery } from '../../services/api/generated';
import { matchesSearch } from '../../utils/text';
import { getAccountParty } from './components/accountParty';
import { AccountRow } from './components/AccountRow';
import { AccountTotals } from './components/AccountTotals';

const MAX_ACCOUNT_COUNT_WITHOUT_SEARCH = 7;

export function AccountsScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const [query, setQuery] = useState('');
  const accountsQuery = useListPartnerAccountsQuery({
    organisationId: organisation.id,
  });
  return (
    <TabScreen title={t('navigation.tabs.Accounts')}>
      <QueryView query={accountsQuery}>
        {({ items }) => (
          <>
            {items.length > MAX_ACCOUNT_COUNT_WITHOUT_SEARCH && (
              <Toolbar>
                <SearchField
                  placeholder={t('partnerAccounts.search')}
                  onSearch={setQuery}
                />
              </Toolbar>
            )}
            <VirtualList
              items={items.filter(account =>
                matchesSearch(account.partnerName, query),
              )}
              isDense
              hasStatelessRows
              header={query ? undefined : <AccountTotals accounts={items} />}
              renderItem={account => <AccountRow account={account} />}
              emptyState={{
                icon: 'wallet-outline',
                message: query
                  ? t('common.noMatches')
                  : t(`partnerAccounts.${getAccountParty(organisation)}.empty`),
              }}
              onRefresh={accountsQuery.refetch}
            />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}

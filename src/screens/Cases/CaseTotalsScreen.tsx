import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  MonthSelector,
  QueryView,
  Screen,
  ScrollContent,
  Toolbar,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import { useListLabCaseTotalsQuery } from '../../services/api/generated';
import { getMonth, getToday } from '../../utils/dates';
import { PartnerTotals } from './components/PartnerTotals';

export function CaseTotalsScreen() {
  const { t } = useTranslation();
  const { id: organisationId, timeZone } = useOrganisation();
  const currentMonth = getMonth(getToday(timeZone));
  const [month, setMonth] = useState(currentMonth);
  const totalsQuery = useListLabCaseTotalsQuery({ organisationId, month });
  return (
    <Screen
      title={t('cases.totals.title')}
      subtitle={t('cases.totals.subtitle')}
    >
      <Toolbar>
        <MonthSelector
          month={month}
          latestMonth={currentMonth}
          onChange={setMonth}
        />
      </Toolbar>
      <QueryView query={totalsQuery}>
        {({ items }) => (
          <ScrollContent onRefresh={totalsQuery.refetch}>
            {items.length === 0 ? (
              <EmptyState
                icon="stats-chart-outline"
                message={t('cases.totals.empty')}
              />
            ) : (
              <PartnerTotals month={month} totals={items} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

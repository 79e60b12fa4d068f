import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  LoadingScreen,
  MonthSelector,
  QueryView,
  Screen,
  Toolbar,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetDentistCommissionQuery,
  type CommissionLabCost,
} from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { useSelectedItem } from '../../shared/hooks/useSelectedItem';
import { getMonth, getToday } from '../../utils/dates';
import { formatUserName } from '../../utils/userNames';
import { CommissionDetail } from './components/CommissionDetail';
import { LabCostSheet } from './components/LabCostSheet';
import { PayoutSheet } from './components/PayoutSheet';
import { TermsSheet } from './components/TermsSheet';

export function DentistCommissionScreen({
  route,
  navigation,
}: RootScreenProps<'DentistCommission'>) {
  const { t } = useTranslation();
  const clinic = useOrganisation();
  const currentMonth = getMonth(getToday(clinic.timeZone));
  const { userId, month = currentMonth } = route.params;
  const commissionQuery = useGetDentistCommissionQuery({
    organisationId: clinic.id,
    userId,
    month,
  });
  // `data` keeps the dentist's name while another month loads.
  const { data: commission } = commissionQuery;
  const termsSheet = useDisclosure();
  const newPayoutSheet = useDisclosure();
  const [selectedPayout, selectPayout] = useSelectedItem(
    commission?.payouts,
    'id',
  );
  const [costCaseId, setCostCaseId] = useState<string>();
  if (!commission) {
    return (
      <LoadingScreen title={t('commission.title')} query={commissionQuery} />
    );
  }
  const selectedCost = commission.labCosts.find(
    cost => cost.labCase.id === costCaseId,
  );

  function showMonthOf(date: string) {
    navigation.setParams({ month: getMonth(date) });
  }

  function openLabCost({ labCase, currency }: CommissionLabCost) {
    if (currency === clinic.currency) {
      navigation.navigate('CaseDetail', { caseId: labCase.id });
    } else {
      setCostCaseId(labCase.id);
    }
  }

  return (
    <Screen
      title={formatUserName(commission.dentistName)}
      subtitle={t('commission.title')}
    >
      <Toolbar>
        <MonthSelector
          month={month}
          latestMonth={currentMonth}
          onChange={showMonthOf}
        />
      </Toolbar>
      <QueryView query={commissionQuery}>
        {detail => (
          <>
            <CommissionDetail
              viewer="owner"
              detail={detail}
              clinic={clinic}
              termsAction={
                detail.terms !== null && {
                  label: t('commission.terms.change'),
                  onPress: termsSheet.open,
                }
              }
              getCollectionHandler={({ invoiceId }) =>
                () =>
                  navigation.navigate('InvoiceDetail', { invoiceId })
                }
              onOpenLabCost={openLabCost}
              onOpenPayout={selectPayout}
              onSelectMonth={showMonthOf}
              onRefresh={commissionQuery.refetch}
            />
            <ActionBar>
              {detail.terms ? (
                <Button
                  label={t('commission.payout.record')}
                  onPress={newPayoutSheet.open}
                />
              ) : (
                <Button
                  label={t('commission.terms.set')}
                  onPress={termsSheet.open}
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
      {termsSheet.isOpen && (
        <TermsSheet userId={userId} month={month} onClose={termsSheet.close} />
      )}
      {newPayoutSheet.isOpen && (
        <PayoutSheet
          commission={commission}
          onSaved={showMonthOf}
          onClose={newPayoutSheet.close}
        />
      )}
      {selectedPayout && (
        <PayoutSheet
          commission={commission}
          payout={selectedPayout}
          onSaved={showMonthOf}
          onClose={() => selectPayout(undefined)}
        />
      )}
      {selectedCost && (
        <LabCostSheet
          cost={selectedCost}
          onClose={() => setCostCaseId(undefined)}
        />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateTimePicker,
  IconButton,
  MainFigureCard,
  PagedList,
  PeriodSelector,
  QueryView,
  Screen,
  Toolbar,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import { useGetDailyReportQuery } from '../../services/api/generated';
import { useListDayPaymentsPages } from '../../services/api/generatedPages';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { addToDate, formatDate, getToday } from '../../utils/dates';
import { formatAmount, getCurrencySymbol } from '../../utils/money';
import { DayPaymentRow } from './components/DayPaymentRow';

function DayReport({ date }: { date: string }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const dayKey = { organisationId: organisation.id, date };
  const reportQuery = useGetDailyReportQuery(dayKey);
  const payments = useListDayPaymentsPages(dayKey);

  function refetchDay() {
    return Promise.all([reportQuery.refetch(), payments.refetch()]);
  }

  const totals = (
    <QueryView query={reportQuery}>
      {({ income, incomeByMethod }) => (
        <MainFigureCard
          label={t('reports.dayIncome', {
            currency: getCurrencySymbol(organisation.currency),
          })}
          value={formatAmount(income, organisation)}
          details={incomeByMethod.map(({ method, amount }) => ({
            label: t(`money.methods.${method}`),
            value: formatAmount(amount, organisation),
          }))}
        />
      )}
    </QueryView>
  );
  return (
    <PagedList
      query={{ ...payments, refetch: refetchDay }}
      header={totals}
      isDense
      renderItem={payment => <DayPaymentRow payment={payment} />}
      emptyState={{ icon: 'cash-outline', message: t('reports.noPayments') }}
    />
  );
}

export function DayReportScreen() {
  const { t } = useTranslation();
  const today = getToday(useOrganisation().timeZone);
  const [date, setDate] = useState(today);
  const picker = useDisclosure();

  function confirmDate(pickedDate: string) {
    picker.close();
    setDate(pickedDate);
  }

  return (
    <Screen
      title={t('reports.dayView')}
      actions={
        <IconButton
          icon="calendar-outline"
          label={t('reports.chooseDay')}
          onPress={picker.open}
        />
      }
    >
      <Toolbar>
        <PeriodSelector
          label={`${formatDate(date, 'weekday')} ${formatDate(date)}`}
          hasNext={date < today}
          onStep={step => setDate(addToDate(date, step, 'days'))}
        />
      </Toolbar>
      <DayReport key={date} date={date} />
      {picker.isOpen && (
        <DateTimePicker
          mode="date"
          title={t('reports.chooseDay')}
          value={date}
          maximumDate={today}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </Screen>
  );
}

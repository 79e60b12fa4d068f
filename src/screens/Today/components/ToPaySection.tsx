import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Today } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatShortDate, getLocalDate } from '../../../utils/dates';
import { formatAmount, isPositiveAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { TodayRow } from './TodayRow';
import { TodaySection } from './TodaySection';

const COLLAPSED_ROW_COUNT = 6;

interface ToPaySectionProps {
  today: Today;
  dentistNames: string[];
}

/** A long list shows its latest visits until it is expanded, so that the sections below it stay visible. */
export function ToPaySection({
  today: { date, checkoutAppointments },
  dentistNames,
}: ToPaySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const earlierRows = useDisclosure();
  const visits = earlierRows.isOpen
    ? checkoutAppointments
    : checkoutAppointments.slice(-COLLAPSED_ROW_COUNT);
  const hiddenCount = checkoutAppointments.length - visits.length;

  function renderRow(visit: Today['checkoutAppointments'][number]) {
    const visitDate = getLocalDate(visit.start, organisation.timeZone);
    const overdueAmount = visit.overdueAmount ?? 0;
    const overdueText = t('schedule.overdue', {
      amount: formatAmount(overdueAmount, organisation),
    });
    return (
      <TodayRow
        key={visit.id}
        visit={visit}
        dentistNames={dentistNames}
        hasAvatar
        highlight={
          isPositiveAmount(overdueAmount)
            ? { text: overdueText, color: 'danger' }
            : undefined
        }
        detail={joinDetails(
          visitDate !== date &&
            formatShortDate(visitDate, organisation.timeZone),
          visit.reason,
        )}
        action={{
          label: t('checkout.title'),
          onPress: () =>
            navigation.navigate('Checkout', { appointmentId: visit.id }),
        }}
      />
    );
  }

  return (
    <TodaySection title={t('today.toPay')} count={checkoutAppointments.length}>
      {hiddenCount > 0 && (
        <ListRow
          icon="chevron-up"
          title={t('schedule.showEarlier', { total: hiddenCount })}
          onPress={earlierRows.open}
        />
      )}
      {visits.map(renderRow)}
    </TodaySection>
  );
}

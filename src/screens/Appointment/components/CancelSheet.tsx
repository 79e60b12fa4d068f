import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
} from '../../../components/common';
import { useIsJustMounted } from '../../../contexts/PressCooldownContext';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useCancelAppointmentSeriesMutation,
  useUpdateAppointmentMutation,
  type AppointmentOverview,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { formatMoney, isPositiveAmount } from '../../../utils/money';

interface CancelSheetProps {
  overview: AppointmentOverview;
  onClose(): void;
}

export function CancelSheet({
  overview: { appointment, invoice },
  onClose,
}: CancelSheetProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const organisation = useOrganisation();
  const isJustMounted = useIsJustMounted();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const [cancelSeries] = useCancelAppointmentSeriesMutation();
  // A refresh while the sheet is open must not change what the user decides on.
  const [version] = useState(appointment.version);
  const appointmentKey = {
    organisationId: organisation.id,
    id: appointment.id,
  };
  const hasLaterVisits = appointment.allowedActions.includes('cancelSeries');

  function runCancellation(sendCancellation: () => Promise<unknown>) {
    onClose();
    return runAction({
      run: sendCancellation,
      successMessage: t('common.saved'),
    });
  }

  return (
    <BottomSheet
      role="alertdialog"
      title={t('schedule.cancel')}
      onClose={onClose}
    >
      <AppText variant="bodyLarge">
        {t('schedule.cancelMessage', { name: appointment.patientName })}
      </AppText>
      {appointment.invoiceId !== null && (
        <Banner
          tone="warning"
          icon="wallet-outline"
          message={
            invoice && isPositiveAmount(invoice.paidTotal)
              ? t('schedule.cancelPaid', {
                  amount: formatMoney(invoice.paidTotal, organisation),
                })
              : t('schedule.cancelInvoiced')
          }
        />
      )}
      <Button
        variant="danger"
        isPaused={isJustMounted}
        label={
          hasLaterVisits ? t('schedule.series.cancelOne') : t('schedule.cancel')
        }
        onPress={() =>
          runCancellation(() =>
            updateAppointment({
              ...appointmentKey,
              body: { status: 'cancelled', version },
            }).unwrap(),
          )
        }
      />
      {hasLaterVisits && (
        <Button
          variant="danger"
          isPaused={isJustMounted}
          label={t('schedule.series.cancelLater', {
            total: appointment.laterSeriesCount + 1,
          })}
          onPress={() =>
            runCancellation(() =>
              cancelSeries({ ...appointmentKey, body: { version } }).unwrap(),
            )
          }
        />
      )}
      <Button
        variant="outline"
        isPaused={isJustMounted}
        label={t('common.goBack')}
        onPress={onClose}
      />
    </BottomSheet>
  );
}

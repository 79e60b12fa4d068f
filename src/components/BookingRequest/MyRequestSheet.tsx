import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useCancelBookingRequestMutation,
  type MyBookingRequest,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { useLinks } from '../../shared/hooks/useLinks';
import { formatDate, formatInstantDateTime } from '../../utils/dates';
import { BottomSheet, Button, InfoRow } from '../common';
import { formatFamilyNames } from '../Family/familyMembers';
import { formatPreferredTime, getDentistLabel } from './preference';

interface MyRequestSheetProps {
  request: MyBookingRequest;
  onChange(): void;
  onClose(): void;
}

export function MyRequestSheet({
  request,
  onChange,
  onClose,
}: MyRequestSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const { callPhone } = useLinks();
  const [cancelRequest] = useCancelBookingRequestMutation();
  const { id, clinicId, status, bookedStart, allowedActions } = request;
  const appointmentId = request.appointmentId ?? request.movedAppointmentId;
  const people = [request, ...request.companions];
  const isForFamily = people.some(person => person.dependantId !== null);
  const { name: clinicName, phone, timeZone } = request.clinic;

  function openBookAgain() {
    onClose();
    navigation.navigate('BookAgainForm', {
      clinicId,
      dependantIds: people.map(person => person.dependantId),
    });
  }

  function handleWithdraw() {
    return runAction({
      confirmation: {
        title: t('patientView.withdrawRequest'),
        message: t('patientView.withdrawRequestMessage', {
          clinicName,
          date: formatDate(request.preferredDate, 'longDay'),
        }),
        confirmLabel: t('patientView.withdrawRequest'),
        isDestructive: true,
      },
      run: () => cancelRequest({ id }).unwrap().then(onClose),
      successMessage: t('patientView.requestWithdrawn'),
    });
  }

  return (
    <BottomSheet title={t('patientView.bookingRequest')} onClose={onClose}>
      <InfoRow
        icon="people-outline"
        label={t('patientView.visitFor')}
        value={
          isForFamily
            ? formatFamilyNames(
                people.map(
                  person => person.dependantName ?? t('patientView.me'),
                ),
              )
            : null
        }
      />
      <InfoRow
        icon="business-outline"
        label={t('patientView.clinic')}
        value={clinicName}
      />
      <InfoRow
        icon="document-text-outline"
        label={t('schedule.reason')}
        value={request.reason}
      />
      <InfoRow
        icon="calendar-outline"
        label={t('patientView.preferredDate')}
        value={formatPreferredTime(request, timeZone)}
      />
      <InfoRow
        icon="person-outline"
        label={getDentistLabel(request)}
        value={request.dentistName}
      />
      <InfoRow
        icon="checkmark-circle-outline"
        label={t('requests.bookedFor')}
        value={bookedStart && formatInstantDateTime(bookedStart, timeZone)}
        valueColor="success"
      />
      {allowedActions.includes('edit') && (
        <Button label={t('patientView.changeRequest')} onPress={onChange} />
      )}
      {appointmentId !== null && bookedStart !== null && (
        <Button
          variant={status === 'requested' ? 'outline' : 'primary'}
          label={t('patientView.openVisit')}
          onPress={() =>
            navigation.navigate('MyAppointment', { id: appointmentId })
          }
        />
      )}
      {status !== 'requested' && appointmentId === null && (
        <Button label={t('patientView.requestVisit')} onPress={openBookAgain} />
      )}
      {phone !== null && (
        <Button
          variant="outline"
          icon="call-outline"
          label={t('common.call')}
          onPress={() => callPhone(phone)}
        />
      )}
      {allowedActions.includes('cancel') && (
        <Button
          variant="text"
          label={t('patientView.withdrawRequest')}
          onPress={handleWithdraw}
        />
      )}
    </BottomSheet>
  );
}

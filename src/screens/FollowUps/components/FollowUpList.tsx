import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentSheet } from '../../../components/Appointment/AppointmentSheet';
import { PagedList } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type {
  Appointment,
  FollowUp,
  FollowUpKind,
  FollowUpStatus,
} from '../../../services/api/generated';
import { useListFollowUpsPages } from '../../../services/api/generatedPages';
import { FollowUpRow } from './FollowUpRow';

interface FollowUpListProps {
  kind: FollowUpKind;
  status: FollowUpStatus;
}

export function FollowUpList({ kind, status }: FollowUpListProps) {
  const { t } = useTranslation();
  const organisationId = useOrganisation().id;
  const followUpsQuery = useListFollowUpsPages({
    organisationId,
    kind,
    status,
  });
  const [newAppointment, setNewAppointment] = useState<Partial<Appointment>>();

  function openBookingSheet({ patientId, patientName, reason }: FollowUp) {
    setNewAppointment({
      patientId,
      patientName,
      reason: kind === 'missed' ? reason : '',
    });
  }

  return (
    <>
      <PagedList
        query={followUpsQuery}
        isDense
        renderItem={followUp => (
          <FollowUpRow
            kind={kind}
            followUp={followUp}
            onBook={() => openBookingSheet(followUp)}
          />
        )}
        emptyState={{
          icon: 'call-outline',
          message: t(
            `followUps.empty.${status === 'contacted' ? status : kind}`,
          ),
        }}
      />
      {newAppointment && (
        <AppointmentSheet
          appointment={newAppointment}
          onClose={() => setNewAppointment(undefined)}
        />
      )}
    </>
  );
}

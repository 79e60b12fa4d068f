import { useTranslation } from 'react-i18next';
import {
  Button,
  ExpandableText,
  InlineQueryView,
  TitledCard,
} from '../../../components/common';
import { RevisionCaption } from '../../../components/Patient/RevisionCaption';
import { usePermission } from '../../../contexts/SessionContext';
import {
  useGetVisitNoteQuery,
  type Appointment,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { VisitNoteSheet } from './VisitNoteSheet';

export function VisitNoteCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const canWrite = usePermission('records.write');
  const appointmentKey = {
    organisationId: appointment.clinicId,
    id: appointment.id,
  };
  const noteQuery = useGetVisitNoteQuery(appointmentKey);
  const editSheet = useDisclosure();

  return (
    <InlineQueryView
      query={noteQuery}
      errorMessage={t('patients.note.unavailable')}
    >
      {note =>
        (canWrite || note.text !== '') && (
          <TitledCard
            title={t('patients.note.title')}
            trailing={
              canWrite && (
                <Button
                  variant="text"
                  icon={note.text ? 'create-outline' : 'add'}
                  label={
                    note.text ? t('patients.note.edit') : t('patients.note.add')
                  }
                  onPress={editSheet.open}
                />
              )
            }
          >
            {note.text !== '' && (
              <>
                <ExpandableText text={note.text} collapsedLineCount={8} />
                <RevisionCaption revision={note} />
              </>
            )}
            {editSheet.isOpen && (
              <VisitNoteSheet
                appointmentKey={appointmentKey}
                note={note}
                onClose={editSheet.close}
              />
            )}
          </TitledCard>
        )
      }
    </InlineQueryView>
  );
}

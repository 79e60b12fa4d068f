import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  QueryView,
  Row,
  SectionTitle,
} from '../../../components/common';
import { RevisionCaption } from '../../../components/Patient/RevisionCaption';
import { usePermission } from '../../../contexts/SessionContext';
import {
  useGetVisitNoteQuery,
  type Appointment,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { layout } from '../../../styles';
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
    <QueryView query={noteQuery}>
      {note =>
        (canWrite || note.text !== '') && (
          <Card>
            <Row>
              <View style={layout.fill}>
                <SectionTitle title={t('patients.note.title')} />
              </View>
              {canWrite && (
                <Button
                  variant="text"
                  icon={note.text ? 'create-outline' : 'add'}
                  label={
                    note.text ? t('patients.note.edit') : t('patients.note.add')
                  }
                  onPress={editSheet.open}
                />
              )}
            </Row>
            {note.text !== '' && (
              <>
                <AppText selectable>{note.text}</AppText>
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
          </Card>
        )
      }
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  ExpandableText,
  SectionTitle,
} from '../../../components/common';
import { RevisionCaption } from '../../../components/Patient/RevisionCaption';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type { AppointmentOverview } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatShortDate, getLocalDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { VisitNoteSheet } from './VisitNoteSheet';

/** The note on this visit, and the one before it. */
export function VisitNotes({
  overview: { appointment, note, previousNote },
}: {
  overview: AppointmentOverview;
}) {
  const { t } = useTranslation();
  const { id: organisationId, timeZone } = useOrganisation();
  const canWrite = usePermission('records.write');
  const editSheet = useDisclosure();
  const hasNote = note.text !== '';

  return (
    <>
      <SectionTitle
        title={t('schedule.notes')}
        action={
          canWrite && {
            icon: hasNote ? 'create-outline' : 'add',
            label: hasNote ? t('patients.note.edit') : t('patients.note.add'),
            onPress: editSheet.open,
          }
        }
      />
      <Card>
        {hasNote && (
          <View>
            <RevisionCaption revision={note} />
            <ExpandableText text={note.text} collapsedLineCount={8} />
          </View>
        )}
        {hasNote && previousNote && <Divider />}
        {previousNote && (
          <View>
            <AppText variant="caption" color="textSecondary">
              {joinDetails(
                t('schedule.previousVisit'),
                formatShortDate(
                  getLocalDate(previousNote.start, timeZone),
                  timeZone,
                ),
                previousNote.dentistName,
              )}
            </AppText>
            <ExpandableText text={previousNote.text} collapsedLineCount={3} />
          </View>
        )}
        {!hasNote && !previousNote && (
          <AppText color="textSecondary">{t('schedule.noNotes')}</AppText>
        )}
      </Card>
      {editSheet.isOpen && (
        <VisitNoteSheet
          appointmentKey={{ organisationId, id: appointment.id }}
          note={note}
          onClose={editSheet.close}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  DenseRow,
  ListCard,
  SectionTitle,
} from '../../../components/common';
import { formatCaseTitle } from '../../../components/LabCase/caseText';
import { formatTeeth } from '../../../components/Tooth/teeth';
import {
  useMembership,
  useOrganisation,
} from '../../../contexts/SessionContext';
import type { AppointmentOverview } from '../../../services/api/generated';
import { useToday } from '../../../shared/hooks/useToday';
import { formatDate, getLocalDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getLabCaseCaption } from './labCaseCaption';
import { WorkItemRow } from './WorkItemRow';

/** The planned work with its lab status, and the lab cases that belong to none of it. */
export function VisitWork({
  overview: { appointment, planItems, labCases },
}: {
  overview: AppointmentOverview;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const today = useToday(timeZone);
  const visitDate = getLocalDate(appointment.start, timeZone);
  const isDentist = useMembership()?.role === 'dentist';
  // A dentist ticks their own work. Any other member ticks that of the visit's dentist.
  const performerUserId =
    !isDentist && visitDate === today ? appointment.dentistUserId : null;
  // A ticked item stays in the list, so that it can be unticked.
  const workDates = [today, visitDate];
  const items = planItems.filter(
    ({ status, doneAt }) =>
      status === 'planned' ||
      (doneAt !== null && workDates.includes(getLocalDate(doneAt, timeZone))),
  );
  const otherCases =
    labCases?.filter(
      labCase => !items.some(item => item.id === labCase.planItemId),
    ) ?? [];

  return (
    <>
      {items.length > 0 && (
        <>
          <SectionTitle
            title={t('schedule.plannedWork')}
            action={{
              label: t('schedule.openPlan'),
              onPress: () =>
                navigation.navigate('PatientDetail', {
                  patientId: appointment.patientId,
                  tab: 'plans',
                }),
            }}
          />
          <ListCard>
            {items.map(item => (
              <WorkItemRow
                key={item.id}
                item={item}
                performerUserId={performerUserId ?? undefined}
                labCase={labCases?.find(
                  labCase => labCase.planItemId === item.id,
                )}
              />
            ))}
          </ListCard>
        </>
      )}
      {otherCases.length > 0 && (
        <>
          <SectionTitle title={t('schedule.labWork')} />
          <ListCard>
            {otherCases.map(labCase => (
              <DenseRow
                key={labCase.id}
                icon="flask-outline"
                title={formatCaseTitle(labCase)}
                subtitle={joinDetails(
                  formatTeeth(labCase.teeth),
                  labCase.status !== 'delivered' &&
                    t('cases.due.later', {
                      date: formatDate(labCase.dueDate, 'dayAndMonth'),
                    }),
                )}
                {...getLabCaseCaption(labCase)}
                onPress={() =>
                  navigation.navigate('CaseDetail', { caseId: labCase.id })
                }
              />
            ))}
          </ListCard>
        </>
      )}
      {!labCases && (
        <Banner
          tone="neutral"
          icon="flask-outline"
          message={t('cases.openLabWorkUnavailable')}
        />
      )}
    </>
  );
}

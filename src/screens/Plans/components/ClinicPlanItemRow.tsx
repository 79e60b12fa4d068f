import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Dentist } from '../../../components/Appointment/useDentists';
import { Button } from '../../../components/common';
import { PlanItemRow } from '../../../components/Plan/PlanItemRow';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { PlanItem } from '../../../services/api/generated';
import { shortenName } from '../../../utils/text';

// An item with another mark is sent to a lab from its sheet.
const LAB_WORK_MARKS: PlanItem['mark'][] = ['crown', 'bridge', 'implant'];

interface ClinicPlanItemRowProps {
  item: PlanItem;
  dentists: Dentist[];
  /** Whether the clinic has sent a case to a lab. If not, the row offers none. */
  hasLabCases: boolean;
  onPress?(): void;
}

/** Returns nothing for a clinic's only dentist. */
function formatDentistName(
  { dentistName }: PlanItem,
  dentists: Dentist[],
): string | undefined {
  const names = dentists.map(dentist => dentist.displayName);
  return dentistName && names.some(name => name !== dentistName)
    ? shortenName(dentistName, names)
    : undefined;
}

/** A plan item above a link to its lab case, or to the form that sends one. */
export function ClinicPlanItemRow({
  item,
  dentists,
  hasLabCases,
  onPress,
}: ClinicPlanItemRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, patientId, status, mark, labCase, allowedActions } = item;
  const isLabOffered =
    hasLabCases &&
    allowedActions.includes('sendToLab') &&
    status === 'planned' &&
    LAB_WORK_MARKS.includes(mark);

  return (
    <>
      <PlanItemRow
        item={item}
        clinic={useOrganisation()}
        dentistName={formatDentistName(item, dentists)}
        onPress={onPress}
      />
      {labCase && (
        <Button
          variant="text"
          icon={
            labCase.status === 'delivered'
              ? 'checkmark-circle-outline'
              : 'flask-outline'
          }
          label={t(`plans.caseStatuses.${labCase.status}`)}
          style={styles.link}
          onPress={() =>
            navigation.navigate('CaseDetail', { caseId: labCase.id })
          }
        />
      )}
      {isLabOffered && (
        <Button
          variant="text"
          label={t('plans.sendToLab')}
          style={styles.link}
          onPress={() =>
            navigation.navigate('CaseForm', { patientId, planItemId: id })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Lines the label up with the row's title.
  link: {
    alignSelf: 'flex-start',
    marginStart: 44,
    marginTop: -14,
    marginBottom: -4,
  },
});

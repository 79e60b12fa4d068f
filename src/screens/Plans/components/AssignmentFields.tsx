import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getDentistOptions,
  useDentists,
} from '../../../components/Appointment/useDentists';
import { ChipField } from '../../../components/common';
import {
  useAccount,
  useMembership,
  useOrganisation,
} from '../../../contexts/SessionContext';
import type { PlanItem, PlanItemStatus } from '../../../services/api/generated';
import {
  enumValues,
  inputLimits,
} from '../../../services/api/generatedConstraints';
import { formatInstantDate } from '../../../utils/dates';

const MIN_OFFERED_PHASE_COUNT = 4;

export interface AssignmentValues {
  status: PlanItemStatus;
  phase: string;
  /** Empty when no dentist is named. */
  dentistUserId: string;
}

/** The status, phase and dentist of `item`, or of new items. It needs a FormProvider whose values include them. */
export function AssignmentFields({ item }: { item?: PlanItem }) {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const role = useMembership()?.role;
  const { timeZone } = useOrganisation();
  const dentists = useDentists().currentData ?? [];
  const { control, setValue } = useFormContext<AssignmentValues>();
  const [status, phase, dentistUserId] = useWatch({
    control,
    name: ['status', 'phase', 'dentistUserId'],
  });
  const statuses = enumValues.PlanItemStatus.filter(
    value => value !== 'cancelled' || item?.allowedActions.includes('cancel'),
  );
  const phaseCount = Math.min(
    Math.max(Number(phase) + 1, MIN_OFFERED_PHASE_COUNT),
    inputLimits.createPlanItem.phase.maximum,
  );
  const isDentist = (id: string) =>
    dentists.some(dentist => dentist.userId === id);
  const formerDentists =
    item?.dentistUserId && !isDentist(item.dentistUserId)
      ? [
          {
            userId: item.dentistUserId,
            displayName: item.dentistName || t('common.deletedAccount'),
          },
        ]
      : [];
  const dentistOptions = getDentistOptions([...dentists, ...formerDentists]);

  /** A member with the role dentist marks their own work. Others keep the assigned dentist, unless that one has left. */
  function proposePerformer(selectedStatus: string) {
    const isNewlyDone = selectedStatus === 'done' && item?.status !== 'done';
    const keepsAssignment = role !== 'dentist' && isDentist(dentistUserId);
    if (isNewlyDone && !keepsAssignment && dentists.length > 0) {
      const performer = dentists.find(
        dentist => dentist.userId === userId || dentists.length === 1,
      );
      setValue('dentistUserId', performer?.userId ?? '', { shouldDirty: true });
    }
  }

  return (
    <>
      <ChipField
        control={control}
        name="status"
        label={t('plans.status')}
        hint={
          item?.doneAt
            ? t('plans.doneOn', {
                date: formatInstantDate(item.doneAt, timeZone),
              })
            : undefined
        }
        options={statuses.map(value => ({
          value,
          label: t(`plans.statuses.${value}`),
        }))}
        onSelect={proposePerformer}
      />
      {dentistOptions.length > 1 && (
        <ChipField
          control={control}
          name="dentistUserId"
          label={status === 'done' ? t('plans.doneBy') : t('schedule.dentist')}
          options={
            status === 'done'
              ? dentistOptions
              : [...dentistOptions, { value: '', label: t('plans.unassigned') }]
          }
        />
      )}
      {status === 'planned' && (
        <ChipField
          control={control}
          name="phase"
          label={t('plans.phase')}
          options={Array.from({ length: phaseCount }, (_, index) => ({
            value: String(index + 1),
            label: String(index + 1),
          }))}
        />
      )}
    </>
  );
}

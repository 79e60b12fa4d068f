import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipField,
  DateTimeField,
  DeleteRow,
  FormSheet,
} from '../../../components/common';
import { hasSurfaces } from '../../../components/Tooth/surfaces';
import { SurfacesField } from '../../../components/Tooth/SurfacesField';
import { ToothField } from '../../../components/Tooth/ToothField';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useDeleteToothFindingMutation,
  useUpdateToothFindingMutation,
  type ToothFinding,
} from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { getToday } from '../../../utils/dates';

interface FindingSheetProps {
  finding: ToothFinding;
  onClose(): void;
}

function getFormValues({ tooth, type, surfaces, date }: ToothFinding) {
  return { tooth: String(tooth), type, surfaces, date };
}

function getBody(values: ReturnType<typeof getFormValues>) {
  return {
    ...values,
    tooth: Number(values.tooth),
    surfaces: hasSurfaces(values.type) ? values.surfaces : [],
  };
}

export function FindingSheet({ finding, onClose }: FindingSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, timeZone } = useOrganisation();
  const [updateFinding] = useUpdateToothFindingMutation();
  const [deleteFinding] = useDeleteToothFindingMutation();
  const findingKey = {
    organisationId,
    id: finding.patientId,
    findingId: finding.id,
  };

  const form = useApiForm({
    record: finding,
    defaultValues: getFormValues(finding),
    async onSubmit(_values, idempotency) {
      await updateFinding({
        ...findingKey,
        ...idempotency,
        body: form.getChanges(getBody),
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  return (
    <FormSheet title={t('plans.findings.edit')} form={form} onClose={onClose}>
      <ToothField
        control={control}
        name="tooth"
        label={t('plans.tooth')}
        isRequired
      />
      <ChipField
        control={control}
        name="type"
        label={t('plans.findings.type')}
        options={enumValues.ToothFindingType.map(value => ({
          value,
          label: t(`plans.marks.${value}`),
        }))}
      />
      {hasSurfaces(type) && (
        <SurfacesField
          control={control}
          name="surfaces"
          label={t('plans.surfaces')}
        />
      )}
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('common.date')}
        maximumDate={getToday(timeZone)}
        isRequired
      />
      <DeleteRow
        title={t('plans.findings.delete')}
        message={t('plans.findings.deleteMessage', {
          type: t(`plans.marks.${finding.type}`),
          tooth: finding.tooth,
        })}
        successMessage={t('plans.findings.deleted')}
        onDelete={() => deleteFinding(findingKey).unwrap().then(onClose)}
      />
    </FormSheet>
  );
}

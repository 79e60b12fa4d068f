import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  ChipGroup,
  DateTimeField,
  FormScreen,
} from '../../../components/common';
import { PlanChart } from '../../../components/Plan/PlanChart';
import {
  hasSurfaces,
  type SurfacesByTooth,
} from '../../../components/Tooth/surfaces';
import { SurfacesField } from '../../../components/Tooth/SurfacesField';
import { toggleTooth } from '../../../components/Tooth/teeth';
import { TeethField } from '../../../components/Tooth/TeethField';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateToothFindingsMutation,
  type PatientDetail,
  type ToothFindingType,
  type ToothMark,
} from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { getToday } from '../../../utils/dates';

interface FindingGroup {
  type: ToothFindingType;
  teeth: number[];
  surfaces: SurfacesByTooth;
}

interface FindingsFormProps {
  patient: PatientDetail;
  savedMarks: ToothMark[];
}

function listFindings(groups: FindingGroup[]) {
  return groups.flatMap(({ type, teeth, surfaces }) =>
    teeth.map(tooth => ({
      tooth,
      type,
      surfaces: surfaces[`tooth${tooth}`] ?? [],
    })),
  );
}

export function FindingsForm({ patient, savedMarks }: FindingsFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { id: organisationId, timeZone } = useOrganisation();
  const [createFindings] = useCreateToothFindingsMutation();
  const [activeIndex, setActiveIndex] = useState(0);
  const activeTeethName = `groups.${activeIndex}.teeth` as const;

  const form = useApiForm<{ groups: FindingGroup[]; date: string }>({
    defaultValues: {
      groups: enumValues.ToothFindingType.map(type => ({
        type,
        teeth: [],
        surfaces: {},
      })),
      date: getToday(timeZone),
    },
    async onSubmit(values, idempotency) {
      const items = listFindings(values.groups).map(finding => ({
        ...finding,
        date: values.date,
      }));
      if (items.length === 0) {
        showToast(t('plans.findings.noTeeth'), 'danger');
        return;
      }
      await createFindings({
        organisationId,
        id: patient.id,
        ...idempotency,
        body: { items },
      }).unwrap();
      showToast(t('plans.findings.added'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const groups = useWatch({ control, name: 'groups' });
  const activeTeeth = groups[activeIndex]?.teeth ?? [];
  const newMarks = listFindings(groups).map((finding): ToothMark => ({
    ...finding,
    state: 'existing',
  }));

  function renderGroup({ type, teeth }: FindingGroup, index: number) {
    if (index !== activeIndex && teeth.length === 0) {
      return null;
    }
    return (
      <Card key={type}>
        <TeethField
          control={control}
          name={`groups.${index}.teeth`}
          label={t(`plans.marks.${type}`)}
        />
        {hasSurfaces(type) &&
          teeth.map(tooth => (
            <SurfacesField
              key={tooth}
              control={control}
              name={`groups.${index}.surfaces.tooth${tooth}`}
              label={t('plans.toothSurfaces', { tooth })}
            />
          ))}
      </Card>
    );
  }

  return (
    <FormScreen
      title={t('plans.findings.add')}
      subtitle={patient.name}
      form={form}
    >
      <AppText color="textSecondary">{t('plans.findings.hint')}</AppText>
      <ChipGroup
        options={groups.map(({ type }, index) => ({
          value: index,
          label: t(`plans.marks.${type}`),
        }))}
        value={activeIndex}
        onChange={setActiveIndex}
      />
      <PlanChart
        marks={[...savedMarks, ...newMarks]}
        age={patient.age}
        selectedTeeth={activeTeeth}
        onPressTooth={tooth =>
          form.setValue(activeTeethName, toggleTooth(activeTeeth, tooth), {
            shouldDirty: true,
          })
        }
      />
      {groups.map(renderGroup)}
      <Card>
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('common.date')}
          hint={t('plans.findings.notBilled')}
          maximumDate={getToday(timeZone)}
          isRequired
        />
      </Card>
    </FormScreen>
  );
}

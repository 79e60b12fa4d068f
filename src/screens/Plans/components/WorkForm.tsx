import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ChipGroup,
  FormScreen,
} from '../../../components/common';
import { PlanChart } from '../../../components/Plan/PlanChart';
import { toggleTooth } from '../../../components/Tooth/teeth';
import { useAccount, useMembership } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreatePlanItemsMutation,
  useListPriceListItemsQuery,
  type PatientDetail,
  type PriceListItem,
  type ToothMark,
  type ToothMarkType,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { AssignmentFields } from './AssignmentFields';
import { WorkGroupCard } from './WorkGroupCard';
import {
  createWorkGroup,
  getWorkBody,
  listGroupItems,
  type WorkGroup,
  type WorkValues,
} from './workValues';

interface WorkFormProps {
  patient: PatientDetail;
  savedMarks: ToothMark[];
  /** The procedures that one tap picks. */
  frequentItems: PriceListItem[];
  initialTooth?: number;
}

/** A tap on the chart adds the tooth to the active group, or removes it. */
export function WorkForm({
  patient,
  savedMarks,
  frequentItems,
  initialTooth,
}: WorkFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const userId = useAccount().id;
  const treatsPatients = useMembership()?.treatsPatients;
  const organisationId = patient.clinicId;
  const priceList = useListPriceListItemsQuery({ organisationId }).currentData;
  const [createItems] = useCreatePlanItemsMutation();
  const [activeIndex, setActiveIndex] = useState(0);

  const form = useApiForm<WorkValues>({
    defaultValues: {
      groups: [createWorkGroup({ teeth: initialTooth ? [initialTooth] : [] })],
      status: 'planned',
      phase: '1',
      dentistUserId: treatsPatients ? userId : '',
    },
    async onSubmit(values, idempotency) {
      await createItems({
        organisationId,
        id: patient.id,
        ...idempotency,
        body: getWorkBody(values),
      }).unwrap();
      showToast(t('plans.itemAdded'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'groups' });
  const [groups, status] = useWatch({ control, name: ['groups', 'status'] });
  const activeGroup = groups[activeIndex] ?? createWorkGroup();

  function getMarkType({ procedure }: WorkGroup): ToothMarkType {
    const listedItems = priceList?.items ?? frequentItems;
    return (
      listedItems.find(item => item.procedure === procedure)?.mark ?? 'other'
    );
  }

  function listGroupMarks(group: WorkGroup): ToothMark[] {
    return group.teeth.map(tooth => ({
      tooth,
      type: getMarkType(group),
      state: status === 'done' ? 'done' : 'planned',
      surfaces: group.surfaces[`tooth${tooth}`] ?? [],
    }));
  }

  function addGroup(group: WorkGroup) {
    append(group, { shouldFocus: false });
    setActiveIndex(fields.length);
  }

  function removeGroup(index: number) {
    remove(index);
    setActiveIndex(fields.length - 2);
  }

  function pickProcedure(procedure: string) {
    const price =
      frequentItems.find(item => item.procedure === procedure)?.price ?? '';
    const groupIndex = groups.findIndex(group => group.procedure === procedure);
    // A procedure without a mark may be for the whole mouth, so it stays although it has no teeth.
    const isActiveGroupUnused =
      activeGroup.teeth.length === 0 && getMarkType(activeGroup) !== 'other';
    if (groupIndex !== -1) {
      setActiveIndex(groupIndex);
    } else if (!activeGroup.procedure || isActiveGroupUnused) {
      const options = { shouldDirty: true, shouldValidate: true };
      form.setValue(`groups.${activeIndex}.procedure`, procedure, options);
      form.setValue(`groups.${activeIndex}.price`, price, options);
    } else {
      addGroup(createWorkGroup({ procedure, price }));
    }
  }

  function toggleActiveTooth(tooth: number) {
    form.setValue(`groups.${activeIndex}.surfaces.tooth${tooth}`, []);
    form.setValue(
      `groups.${activeIndex}.teeth`,
      toggleTooth(activeGroup.teeth, tooth),
      { shouldDirty: true },
    );
  }

  return (
    <FormScreen
      title={t('plans.addWork')}
      subtitle={patient.name}
      form={form}
      submitLabel={t('plans.saveItems', {
        count: groups.flatMap(listGroupItems).length,
      })}
    >
      {frequentItems.length > 0 && (
        <>
          <AppText color="textSecondary">{t('plans.addWorkHint')}</AppText>
          <ChipGroup
            options={frequentItems.map(({ procedure }) => ({
              value: procedure,
              label: procedure,
            }))}
            value={activeGroup.procedure}
            onChange={pickProcedure}
          />
        </>
      )}
      <PlanChart
        marks={[...savedMarks, ...groups.flatMap(listGroupMarks)]}
        age={patient.age}
        selectedTeeth={activeGroup.teeth}
        onPressTooth={toggleActiveTooth}
      />
      <FormProvider {...form}>
        {fields.map((field, index) => {
          const group = groups[index] ?? field;
          return (
            <WorkGroupCard
              key={field.id}
              index={index}
              teeth={group.teeth}
              markType={getMarkType(group)}
              onRemove={
                fields.length > 1 ? () => removeGroup(index) : undefined
              }
            />
          );
        })}
        <Button
          variant="outline"
          icon="add"
          label={t('plans.addProcedure')}
          onPress={() => addGroup(createWorkGroup())}
        />
        <Card>
          <AssignmentFields />
        </Card>
      </FormProvider>
    </FormScreen>
  );
}

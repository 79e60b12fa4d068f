import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dentist } from '../../../components/Appointment/useDentists';
import {
  ActionBar,
  Button,
  Columns,
  DenseRow,
} from '../../../components/common';
import { PlanList, type PlanRow } from '../../../components/Plan/PlanList';
import { ToothBadge } from '../../../components/Tooth/ToothBadge';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type {
  Estimate,
  Patient,
  PlanItem,
  ToothFinding,
} from '../../../services/api/generated';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { BillingRow } from './BillingRow';
import { ClinicPlanItemRow } from './ClinicPlanItemRow';
import { FindingSheet } from './FindingSheet';
import { PlanItemSheet } from './PlanItemSheet';
import { useEstimateSection } from './useEstimateSection';
import { usePlanBilling } from './usePlanBilling';

interface PlanEditorProps {
  patient: Patient;
  header: ReactElement;
  items: PlanItem[];
  findings: ToothFinding[];
  /** Undefined while they are not loaded. */
  estimates: Estimate[] | undefined;
  dentists: Dentist[];
  hasLabCases: boolean;
  onAddWork(): void;
  onRefresh(): Promise<unknown>;
}

/** A member who cannot write records gets the same list without its actions. */
export function PlanEditor({
  patient,
  header,
  items,
  findings,
  estimates,
  dentists,
  hasLabCases,
  onAddWork,
  onRefresh,
}: PlanEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const canWrite = usePermission('records.write');
  const canBill = usePermission('money.manage');
  const { selectedItems, toggleItem, invoiceSelectedItems } = usePlanBilling(
    patient,
    items,
  );
  const { estimateRows, estimateSheets } = useEstimateSection(
    patient,
    items,
    estimates,
  );
  const [editedItem, setEditedItem] = useSelectedItem(items, 'id');
  const [editedFinding, setEditedFinding] = useSelectedItem(findings, 'id');

  function renderItem(item: PlanItem) {
    const row = (
      <ClinicPlanItemRow
        item={item}
        dentists={dentists}
        hasLabCases={hasLabCases}
        onPress={canWrite ? () => setEditedItem(item) : undefined}
      />
    );
    return canBill ? (
      <BillingRow
        item={item}
        isSelected={selectedItems.includes(item)}
        onToggle={() => toggleItem(item)}
      >
        {row}
      </BillingRow>
    ) : (
      row
    );
  }

  function getFindingRow(finding: ToothFinding): PlanRow {
    return {
      id: finding.id,
      element: (
        <DenseRow
          leading={<ToothBadge tooth={finding.tooth} />}
          title={t(`plans.marks.${finding.type}`)}
          subtitle={joinDetails(
            finding.surfaces.join(''),
            formatDate(finding.date),
          )}
          onPress={canWrite ? () => setEditedFinding(finding) : undefined}
        />
      ),
    };
  }

  const addWorkAction = { label: t('plans.addWork'), onPress: onAddWork };
  const markAction = {
    label: t('plans.findings.add'),
    onPress: () =>
      navigation.navigate('MarkExisting', { patientId: patient.id }),
  };
  const invoiceAction = {
    label: t('plans.invoiceItems', { count: selectedItems.length }),
    onPress: invoiceSelectedItems,
  };
  const hasSelection = selectedItems.length > 0;

  return (
    <>
      <PlanList
        header={header}
        items={items}
        currencyFormat={organisation}
        renderItem={renderItem}
        estimateRows={estimateRows}
        findingRows={findings.map(getFindingRow)}
        emptyMessage={canWrite ? t('plans.emptyHint') : t('plans.empty')}
        onRefresh={onRefresh}
      />
      {canWrite && (
        <ActionBar>
          <Columns>
            <Button
              variant="outline"
              {...(hasSelection ? addWorkAction : markAction)}
            />
            <Button {...(hasSelection ? invoiceAction : addWorkAction)} />
          </Columns>
        </ActionBar>
      )}
      {editedItem && (
        <PlanItemSheet
          item={editedItem}
          hasLabCases={hasLabCases}
          onClose={() => setEditedItem(undefined)}
        />
      )}
      {editedFinding && (
        <FindingSheet
          finding={editedFinding}
          onClose={() => setEditedFinding(undefined)}
        />
      )}
      {estimateSheets}
    </>
  );
}

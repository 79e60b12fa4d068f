import { useTranslation } from 'react-i18next';
import { DenseRow } from '../../../components/common';
import { EstimateRow } from '../../../components/Estimate/EstimateRow';
import type { PlanRow } from '../../../components/Plan/PlanList';
import { useOrganisation } from '../../../contexts/SessionContext';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type {
  Estimate,
  Locale,
  Patient,
  PlanItem,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import { ClinicEstimateSheet } from './ClinicEstimateSheet';
import { EstimateFormSheet } from './EstimateFormSheet';

/** Returns the rows of the Estimates section, and its sheets, which must stay mounted outside the virtualised list. */
export function useEstimateSection(
  patient: Patient,
  planItems: PlanItem[],
  estimates: Estimate[] | undefined,
) {
  const { t } = useTranslation();
  const clinic = useOrganisation();
  const formSheet = useDisclosure();
  const [openEstimate, setOpenEstimate] = useSelectedItem(estimates, 'id');
  const items = planItems.filter(item =>
    item.allowedActions.includes('estimate'),
  );

  function getPdfPath(estimateId: string, locale: Locale): string {
    return buildApiPath('downloadEstimatePdf', {
      organisationId: clinic.id,
      id: patient.id,
      estimateId,
      locale,
    });
  }

  const estimateRows = (estimates ?? []).map((estimate): PlanRow => ({
    id: estimate.id,
    element: (
      <EstimateRow
        estimate={estimate}
        clinic={clinic}
        getPdfPath={getPdfPath}
        onPress={() => setOpenEstimate(estimate)}
      />
    ),
  }));
  if (estimates && items.some(item => item.status === 'planned')) {
    estimateRows.push({
      id: 'newEstimate',
      element: (
        <DenseRow
          icon="add-circle-outline"
          title={t('estimates.add')}
          onPress={formSheet.open}
        />
      ),
    });
  }

  const estimateSheets = (
    <>
      {openEstimate && (
        <ClinicEstimateSheet
          estimate={openEstimate}
          clinic={clinic}
          getPdfPath={getPdfPath}
          onEdit={formSheet.open}
          onClose={() => setOpenEstimate(undefined)}
        />
      )}
      {formSheet.isOpen && (
        <EstimateFormSheet
          patient={patient}
          items={items}
          estimate={openEstimate}
          onSaved={setOpenEstimate}
          onClose={formSheet.close}
        />
      )}
    </>
  );
  return { estimateRows, estimateSheets };
}

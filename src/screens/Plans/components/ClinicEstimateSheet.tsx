import { useTranslation } from 'react-i18next';
import { DeleteRow, ListRow } from '../../../components/common';
import type { EstimateProps } from '../../../components/Estimate/EstimateRow';
import { EstimateSheet } from '../../../components/Estimate/EstimateSheet';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useAcceptEstimateMutation,
  useDeleteEstimateMutation,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { formatMoney } from '../../../utils/money';

interface ClinicEstimateSheetProps extends EstimateProps {
  onEdit(): void;
  onClose(): void;
}

export function ClinicEstimateSheet({
  onEdit,
  ...sheetProps
}: ClinicEstimateSheetProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [acceptEstimate] = useAcceptEstimateMutation();
  const [deleteEstimate] = useDeleteEstimateMutation();
  const { id, patientId, total, acceptedAt, version, allowedActions } =
    sheetProps.estimate;
  const estimateKey = {
    organisationId: useOrganisation().id,
    id: patientId,
    estimateId: id,
  };

  function recordAcceptance() {
    return runAction({
      run: () =>
        acceptEstimate({ ...estimateKey, body: { version } })
          .unwrap()
          .then(sheetProps.onClose),
      successMessage: t('estimates.accepted'),
    });
  }

  return (
    <EstimateSheet
      {...sheetProps}
      mainAction={
        allowedActions.includes('accept') && {
          label: t('estimates.accept'),
          onPress: recordAcceptance,
        }
      }
    >
      {allowedActions.includes('edit') && (
        <ListRow
          icon="create-outline"
          title={t('estimates.edit')}
          onPress={onEdit}
        />
      )}
      {allowedActions.includes('delete') && (
        <DeleteRow
          title={t('estimates.delete')}
          message={t(
            acceptedAt
              ? 'estimates.deleteAcceptedMessage'
              : 'estimates.deleteMessage',
            { total: formatMoney(total, sheetProps.clinic) },
          )}
          successMessage={t('estimates.deleted')}
          onDelete={() =>
            deleteEstimate(estimateKey).unwrap().then(sheetProps.onClose)
          }
        />
      )}
    </EstimateSheet>
  );
}

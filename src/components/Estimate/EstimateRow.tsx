import { useTranslation } from 'react-i18next';
import type { Estimate, Locale } from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { tones } from '../../styles';
import { formatInstantDate } from '../../utils/dates';
import {
  formatAmount,
  isPositiveAmount,
  type CurrencyFormat,
} from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { DenseRow, IconButton } from '../common';
import { SharePdfSheet } from '../File/SharePdfSheet';
import { ESTIMATE_STATUS_TONES, getEstimateFileName } from './estimateText';

export interface EstimateProps {
  estimate: Estimate;
  clinic: CurrencyFormat & { timeZone: string };
  /** Returns the API path that serves the PDF to this user. */
  getPdfPath(estimateId: string, locale: Locale): string;
}

export function EstimateRow({
  estimate,
  clinic,
  getPdfPath,
  onPress,
}: EstimateProps & { onPress(): void }) {
  const { t } = useTranslation();
  const shareSheet = useDisclosure();
  const { id, status, total, discount, discountPercent, createdAt } = estimate;
  const discountText = discountPercent
    ? t('common.percent', { percent: discountPercent })
    : formatAmount(discount, clinic);

  return (
    <>
      <DenseRow
        icon="document-text-outline"
        title={t('estimates.estimateOf', {
          total: formatAmount(total, clinic),
        })}
        subtitle={joinDetails(
          isPositiveAmount(discount) &&
            t('estimates.discountOff', { discount: discountText }),
          formatInstantDate(createdAt, clinic.timeZone),
        )}
        caption={t(`estimates.statuses.${status}`)}
        captionColor={tones[ESTIMATE_STATUS_TONES[status]].text}
        action={
          <IconButton
            icon="share-outline"
            label={t('estimates.share')}
            onPress={shareSheet.open}
          />
        }
        onPress={onPress}
      />
      {shareSheet.isOpen && (
        <SharePdfSheet
          fileName={getEstimateFileName(estimate, clinic.timeZone)}
          getPath={locale => getPdfPath(id, locale)}
          onClose={shareSheet.close}
        />
      )}
    </>
  );
}

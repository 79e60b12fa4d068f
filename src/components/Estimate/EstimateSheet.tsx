import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { formatInstantDate } from '../../utils/dates';
import { formatAmount, formatMoney, isPositiveAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import {
  Banner,
  BottomSheet,
  Button,
  Columns,
  Divider,
  InfoRow,
  ListRow,
  type ButtonProps,
} from '../common';
import { SharePdfSheet } from '../File/SharePdfSheet';
import type { EstimateProps } from './EstimateRow';
import {
  describeEstimateLine,
  ESTIMATE_STATUS_TONES,
  getEstimateFileName,
} from './estimateText';

interface EstimateSheetProps extends EstimateProps, PropsWithChildren {
  mainAction?: ButtonProps | false;
  onClose(): void;
}

/** `children` are further actions, below the total. */
export function EstimateSheet({
  estimate,
  clinic,
  getPdfPath,
  mainAction,
  onClose,
  children,
}: EstimateSheetProps) {
  const { t } = useTranslation();
  const shareSheet = useDisclosure();
  const {
    id,
    status,
    lines,
    subtotal,
    discount,
    discountPercent,
    total,
    createdAt,
    acceptedAt,
  } = estimate;

  return (
    <BottomSheet
      title={joinDetails(
        t('estimates.estimate'),
        formatInstantDate(createdAt, clinic.timeZone),
      )}
      footer={
        <Columns>
          <Button
            variant={mainAction ? 'outline' : 'primary'}
            icon="share-outline"
            label={t('estimates.sharePdf')}
            onPress={shareSheet.open}
          />
          {mainAction && <Button {...mainAction} />}
        </Columns>
      }
      onClose={onClose}
    >
      <Banner
        tone={ESTIMATE_STATUS_TONES[status]}
        message={t(`estimates.statusNotes.${status}`, {
          date: formatInstantDate(acceptedAt ?? createdAt, clinic.timeZone),
        })}
      />
      <View>
        {lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.procedure}
            subtitle={describeEstimateLine(line, lines)}
            value={formatAmount(line.price, clinic)}
          />
        ))}
      </View>
      <Divider />
      {isPositiveAmount(discount) && (
        <>
          <InfoRow
            label={t('estimates.subtotal')}
            value={formatAmount(subtotal, clinic)}
          />
          <InfoRow
            label={joinDetails(
              t('money.discount'),
              discountPercent &&
                t('common.percent', { percent: discountPercent }),
            )}
            value={formatAmount(`-${discount}`, clinic)}
          />
        </>
      )}
      <InfoRow label={t('money.total')} value={formatMoney(total, clinic)} />
      {children}
      {shareSheet.isOpen && (
        <SharePdfSheet
          fileName={getEstimateFileName(estimate, clinic.timeZone)}
          getPath={locale => getPdfPath(id, locale)}
          onClose={shareSheet.close}
        />
      )}
    </BottomSheet>
  );
}

import type { PlanItem } from '../../services/api/generated';
import { formatInstantDate } from '../../utils/dates';
import {
  formatAmount,
  isPositiveAmount,
  type CurrencyFormat,
} from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { DenseRow } from '../common';
import { ToothBadge } from '../Tooth/ToothBadge';

interface PlanItemRowProps {
  item: PlanItem;
  clinic: CurrencyFormat & { timeZone: string };
  dentistName?: string | null;
  onPress?(): void;
}

export function PlanItemRow({
  item: { procedure, tooth, surfaces, price, discount, doneAt },
  clinic,
  dentistName,
  onPress,
}: PlanItemRowProps) {
  return (
    <DenseRow
      leading={<ToothBadge tooth={tooth} />}
      title={procedure}
      subtitle={joinDetails(
        surfaces.join(''),
        doneAt && formatInstantDate(doneAt, clinic.timeZone),
        dentistName,
      )}
      value={formatAmount(price, clinic)}
      caption={
        isPositiveAmount(discount)
          ? formatAmount(`-${discount}`, clinic)
          : undefined
      }
      captionColor="success"
      onPress={onPress}
    />
  );
}

import { useTranslation } from 'react-i18next';
import type { PlanItem } from '../../services/api/generated';
import { formatMoney, type CurrencyFormat } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { ListRow, StatusBadge } from '../common';
import { formatTeeth } from '../Tooth/teeth';
import { PLAN_STATUS_TONES } from './planStatuses';

interface PlanItemRowProps {
  item: PlanItem;
  currencyFormat: CurrencyFormat;
  onPress?(): void;
}

export function PlanItemRow({
  item: { procedure, tooth, price, status },
  currencyFormat,
  onPress,
}: PlanItemRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={procedure}
      subtitle={joinDetails(
        tooth !== null && formatTeeth([tooth]),
        formatMoney(price, currencyFormat),
      )}
      trailing={
        <StatusBadge
          label={t(`plans.statuses.${status}`)}
          tone={PLAN_STATUS_TONES[status]}
        />
      }
      onPress={onPress}
    />
  );
}

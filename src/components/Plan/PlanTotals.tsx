import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { PlanItem } from '../../services/api/generated';
import { tones } from '../../styles';
import {
  formatAmount,
  getCurrencySymbol,
  type CurrencyFormat,
} from '../../utils/money';
import { Card, FigureRow } from '../common';
import { getNetPrice } from './planBilling';
import { PLAN_STATUS_TONES } from './planStatuses';

interface PlanTotalsProps {
  items: PlanItem[];
  currencyFormat: CurrencyFormat;
}

export function PlanTotals({ items, currencyFormat }: PlanTotalsProps) {
  const { t } = useTranslation();

  function getFigure(status: 'planned' | 'done') {
    const total = items
      .filter(item => item.status === status)
      .reduce((sum, item) => sum.plus(getNetPrice(item)), new Big(0));
    return {
      label: t(`plans.totals.${status}`, {
        currency: getCurrencySymbol(currencyFormat.currency),
      }),
      value: formatAmount(total, currencyFormat),
      color: tones[PLAN_STATUS_TONES[status]].text,
    };
  }

  return (
    <Card>
      <FigureRow figures={[getFigure('planned'), getFigure('done')]} />
    </Card>
  );
}

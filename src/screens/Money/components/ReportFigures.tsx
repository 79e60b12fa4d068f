import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FigureRow } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { MonthlyReport } from '../../../services/api/generated';
import type { ColorName } from '../../../styles';
import { formatAmount } from '../../../utils/money';

export function ReportFigures({ report }: { report: MonthlyReport }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();

  function getFigure(
    name: 'income' | 'expenses' | 'net' | 'outstanding',
    color: ColorName,
  ) {
    return {
      label: t(`reports.${name}`),
      value: formatAmount(report[name], organisation),
      color,
    };
  }

  return (
    <Card>
      <FigureRow
        figures={[
          getFigure('income', 'primary'),
          getFigure('expenses', 'text'),
        ]}
      />
      <Divider />
      <FigureRow
        figures={[
          getFigure('net', new Big(report.net).lt(0) ? 'danger' : 'success'),
          getFigure('outstanding', 'warning'),
        ]}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import {
  Button,
  MonthSelector,
  QueryView,
  ScrollContent,
  Toolbar,
} from '../../../components/common';
import { useShareDownload } from '../../../components/File/useShareDownload';
import { useOrganisation } from '../../../contexts/SessionContext';
import { buildApiPath } from '../../../services/api/buildApiPath';
import { useGetMonthlyReportQuery } from '../../../services/api/generated';
import { getMonth, getToday } from '../../../utils/dates';
import { getLanguage } from '../../../utils/language/i18n';
import { IncomeChart } from './IncomeChart';
import { ReportBreakdowns } from './ReportBreakdowns';
import { ReportFigures } from './ReportFigures';

interface ReportSectionProps {
  selectedMonth: string | undefined;
  onSelectMonth(month: string): void;
}

export function ReportSection({
  selectedMonth,
  onSelectMonth,
}: ReportSectionProps) {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const { id: organisationId, currency, timeZone } = useOrganisation();
  const currentMonth = getMonth(getToday(timeZone));
  const month = selectedMonth ?? currentMonth;
  const reportQuery = useGetMonthlyReportQuery({ organisationId, month });

  function shareReport() {
    return shareDownload({
      path: buildApiPath('downloadMonthlyReport', {
        organisationId,
        month,
        locale: getLanguage(),
      }),
      fileName: `report-${month}.xlsx`,
    });
  }

  return (
    <>
      <Toolbar>
        <MonthSelector
          month={month}
          latestMonth={currentMonth}
          currency={currency}
          onChange={onSelectMonth}
        />
      </Toolbar>
      <QueryView query={reportQuery}>
        {report => (
          <ScrollContent onRefresh={reportQuery.refetch}>
            <ReportFigures report={report} />

            <IncomeChart months={report.months} onSelectMonth={onSelectMonth} />
            <ReportBreakdowns report={report} />
            <Button
              variant="outline"
              icon="share-social-outline"
              label={t('reports.share')}
              onPress={shareReport}
            />
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}

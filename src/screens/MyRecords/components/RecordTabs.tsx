import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  FigureRow,
  PagedList,
  QueryView,
  ScrollContent,
  TabStrip,
} from '../../../components/common';
import { HealthFileView } from '../../../components/HealthFile/HealthFileView';
import { PlanView } from '../../../components/Plan/PlanView';
import { buildApiPath } from '../../../services/api/buildApiPath';
import {
  useGetMyHealthFileQuery,
  useListMyPlanItemsQuery,
  type MyRecord,
} from '../../../services/api/generated';
import { useListMyInvoicesPages } from '../../../services/api/generatedPages';
import { formatMoney } from '../../../utils/money';
import { MyInvoiceCard } from './MyInvoiceCard';

const TAB_NAMES = ['plan', 'invoices', 'healthFile'] as const;

interface RecordProps {
  record: MyRecord;
}

function PlanTab({ record }: RecordProps) {
  const planQuery = useListMyPlanItemsQuery({ id: record.id });
  return (
    <QueryView query={planQuery}>
      {({ items }) => (
        <ScrollContent onRefresh={planQuery.refetch}>
          <PlanView items={items} currencyFormat={record.clinic} />
        </ScrollContent>
      )}
    </QueryView>
  );
}

function BalanceCard({ record }: RecordProps) {
  const { t } = useTranslation();
  const balance = new Big(record.balance);
  return (
    <Card>
      <FigureRow
        figures={[
          {
            label: balance.lt(0) ? t('money.credit') : t('patientView.balance'),
            value: formatMoney(balance.abs(), record.clinic),
            color: balance.gt(0) ? 'warning' : 'success',
          },
        ]}
      />
    </Card>
  );
}

function InvoicesTab({ record }: RecordProps) {
  const { t } = useTranslation();
  const invoicesQuery = useListMyInvoicesPages({
    id: record.id,
  });
  return (
    <PagedList
      query={invoicesQuery}
      header={<BalanceCard record={record} />}
      renderItem={invoice => (
        <MyInvoiceCard record={record} invoice={invoice} />
      )}
      emptyState={{ icon: 'receipt-outline', message: t('money.noInvoices') }}
    />
  );
}

function HealthFileTab({ record }: RecordProps) {
  const { t } = useTranslation();
  const healthFileQuery = useGetMyHealthFileQuery({ id: record.id });
  return (
    <QueryView query={healthFileQuery}>
      {healthFile => (
        <ScrollContent onRefresh={healthFileQuery.refetch}>
          <HealthFileView
            healthFile={healthFile}
            getFilePath={fileId =>
              buildApiPath('downloadMyHealthFileAttachment', {
                id: record.id,
                fileId,
              })
            }
          />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('patientView.correctionHint')}
          </AppText>
        </ScrollContent>
      )}
    </QueryView>
  );
}

export function RecordTabs({ record }: RecordProps) {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('plan');
  return (
    <>
      <TabStrip
        options={TAB_NAMES.map(value => ({
          value,
          label: t(`patientView.recordTabs.${value}`),
        }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'plan' && <PlanTab record={record} />}
      {tabName === 'invoices' && <InvoicesTab record={record} />}
      {tabName === 'healthFile' && <HealthFileTab record={record} />}
    </>
  );
}

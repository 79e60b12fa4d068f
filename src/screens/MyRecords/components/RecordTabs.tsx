import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  QueryView,
  ScrollContent,
  TabStrip,
} from '../../../components/common';
import { HealthFileView } from '../../../components/HealthFile/HealthFileView';
import { buildApiPath } from '../../../services/api/buildApiPath';
import {
  useGetMyHealthFileQuery,
  useListMyConsentsQuery,
  type MyRecord,
} from '../../../services/api/generated';
import { MyAccountTab } from './MyAccountTab';
import { MyConsents } from './MyConsents';
import { MyPlanTab } from './MyPlanTab';
import type { MyPlanQueries } from './useMyPlanQueries';

const TAB_NAMES = ['plan', 'invoices', 'healthFile'] as const;

interface RecordProps {
  record: MyRecord;
}

function HealthFileTab({ record }: RecordProps) {
  const { t } = useTranslation();
  const healthFileQuery = useGetMyHealthFileQuery({ id: record.id });
  const consentsQuery = useListMyConsentsQuery({ id: record.id });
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
          <MyConsents record={record} consentsQuery={consentsQuery} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('patientView.correctionHint')}
          </AppText>
        </ScrollContent>
      )}
    </QueryView>
  );
}

export function RecordTabs({
  record,
  planQueries,
}: RecordProps & { planQueries: MyPlanQueries }) {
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
      {tabName === 'plan' && (
        <MyPlanTab record={record} queries={planQueries} />
      )}
      {tabName === 'invoices' && <MyAccountTab record={record} />}
      {tabName === 'healthFile' && <HealthFileTab record={record} />}
    </>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useDentists } from '../../../components/Appointment/useDentists';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useGetPatientAccountQuery,
  useGetPatientStatementQuery,
  useGetToothChartQuery,
  useListEstimatesQuery,
  useListLabCasesQuery,
  useListPlanItemsQuery,
  useListToothFindingsQuery,
} from '../../../services/api/generated';
import {
  useListInvoicesPages,
  useListVisitsPages,
} from '../../../services/api/generatedPages';

export const PATIENT_TABS = [
  'visits',
  'plans',
  'invoices',
  'healthFile',
  'cases',
] as const;

export type PatientTab = (typeof PATIENT_TABS)[number];
export type TabQueries = ReturnType<typeof useTabQueries>;

/** The queries of the tabs on which a patient's file can open. Only those of `tab` run. */
export function useTabQueries(patientId: string, tab: PatientTab) {
  const organisationId = useOrganisation().id;
  const patientKey = { organisationId, id: patientId };
  const planArgs = tab === 'plans' ? patientKey : skipToken;
  const accountArgs = tab === 'invoices' ? patientKey : skipToken;

  return {
    visits: useListVisitsPages(tab === 'visits' ? patientKey : skipToken),
    plans: {
      planQuery: useListPlanItemsQuery(planArgs),
      chartQuery: useGetToothChartQuery(planArgs),
      findingsQuery: useListToothFindingsQuery(planArgs),
      estimatesQuery: useListEstimatesQuery(planArgs),
      dentistsQuery: useDentists({ skip: tab !== 'plans' }),
      labCasesQuery: useListLabCasesQuery(
        tab === 'plans'
          ? { organisationId, kind: 'lab_case', limit: 1 }
          : skipToken,
      ),
    },
    invoices: {
      accountQuery: useGetPatientAccountQuery(accountArgs),
      statementQuery: useGetPatientStatementQuery(accountArgs),
      invoicesQuery: useListInvoicesPages(
        tab === 'invoices' ? { organisationId, patientId } : skipToken,
      ),
    },
  };
}

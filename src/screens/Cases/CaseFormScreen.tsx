import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/common';
import { getCaseKind } from '../../components/LabCase/caseKind';
import { PartnerLoader } from '../../components/Partner/PartnerLoader';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetLabCaseDefaultsQuery,
  useGetLabCaseQuery,
  useGetPatientQuery,
  useGetPriceRequestQuery,
  useListMembersQuery,
} from '../../services/api/generated';
import { isAwaitingData } from '../../services/api/queryStatus';
import { NewCaseForm } from './components/NewCaseForm';

/** A clinic sends a case, and a lab or an imaging centre enters one for a customer. */
export function CaseFormScreen({
  route,
  navigation,
}: RootScreenProps<'CaseForm'>) {
  const { t } = useTranslation();
  const { id: organisationId, type } = useOrganisation();
  const {
    providerOrgId,
    patientId,
    planItemId,
    originalCaseId,
    isTryIn,
    priceRequestId,
  } = route.params;
  const isClinic = type === 'clinic';
  const title = isClinic
    ? t('cases.send')
    : t('cases.new', { context: getCaseKind(type) });
  const defaultsQuery = useGetLabCaseDefaultsQuery(
    isClinic ? { organisationId, planItemId } : skipToken,
  );
  const membersQuery = useListMembersQuery(
    isClinic ? { organisationId } : skipToken,
  );
  const patientQuery = useGetPatientQuery(
    patientId ? { organisationId, id: patientId } : skipToken,
  );
  const originalQuery = useGetLabCaseQuery(
    originalCaseId ? { organisationId, id: originalCaseId } : skipToken,
  );
  const quoteQuery = useGetPriceRequestQuery(
    priceRequestId ? { organisationId, id: priceRequestId } : skipToken,
  );
  const awaitedQuery = [
    defaultsQuery,
    membersQuery,
    patientQuery,
    originalQuery,
    quoteQuery,
  ].find(isAwaitingData);

  const source = {
    defaults: defaultsQuery.currentData,
    dentists:
      membersQuery.currentData?.items.filter(member => member.treatsPatients) ??
      [],
    patient: patientQuery.currentData,
    planItemId,
    original: originalQuery.currentData,
    isTryIn,
    quote: quoteQuery.currentData,
  };
  return (
    <PartnerLoader partnerId={providerOrgId} title={title}>
      {provider =>
        awaitedQuery ? (
          <LoadingScreen title={title} query={awaitedQuery} />
        ) : (
          <NewCaseForm
            source={{ ...source, provider }}
            onCreated={caseId => navigation.replace('CaseDetail', { caseId })}
          />
        )
      }
    </PartnerLoader>
  );
}

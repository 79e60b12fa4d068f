import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  AppText,
  Banner,
  Button,
  LoadingScreen,
  Screen,
  ScrollContent,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetPatientQuery,
  useListLinkedAccountsQuery,
  useMergePatientsMutation,
  type PatientDetail,
} from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { useAction } from '../../shared/hooks/useAction';
import {
  formatMoney,
  getLesserAmount,
  getRemainder,
  sumAmounts,
} from '../../utils/money';
import { MergeComparison } from './components/MergeComparison';
import {
  getMergedIntoId,
  MergedFileNotice,
} from './components/MergedFileNotice';
import { MergeLinks } from './components/MergeLinks';

/** `query` is the first of the file's two queries that has no data. */
function usePatientFile(id: string) {
  const patientKey = { organisationId: useOrganisation().id, id };
  const patientQuery = useGetPatientQuery(patientKey);
  const linksQuery = useListLinkedAccountsQuery(patientKey);
  const patient = getAccessibleData(patientQuery);
  return {
    patient,
    links: getAccessibleData(linksQuery)?.items,
    query: patient ? linksQuery : patientQuery,
  };
}

/** Returns the credit of one file that will cover amounts due on the other. */
function calculateUsedCredit(patients: PatientDetail[]) {
  const balances = patients.map(patient => patient.balance ?? 0);
  return getLesserAmount(
    sumAmounts(balances.map(balance => getRemainder(0, balance))),
    sumAmounts(balances.map(balance => getRemainder(balance, 0))),
  );
}

export function MergePatientsScreen({
  navigation,
  route,
}: RootScreenProps<'MergePatients'>) {
  const { t } = useTranslation();
  const runAction = useAction();
  const organisation = useOrganisation();
  const { patientId, duplicatePatientId } = route.params;
  const kept = usePatientFile(patientId);
  const duplicate = usePatientFile(duplicatePatientId);
  const [mergePatients] = useMergePatientsMutation();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const title = t('patients.merge.title');
  const links = [kept, duplicate].flatMap(file => file.links ?? []);
  // A ticked link can have ended since.
  const retainedLinkIds = links
    .map(link => link.id)
    .filter(id => tickedIds.includes(id));

  function handleMerge(patient: PatientDetail, duplicateVersion: number) {
    const { clinicId: organisationId, name, version } = patient;
    const endedLinkCount = links.length - retainedLinkIds.length;
    return runAction({
      confirmation: {
        title,
        message: t(
          endedLinkCount > 0
            ? 'patients.merge.confirmWithLinks'
            : 'patients.merge.confirm',
          { name, total: endedLinkCount },
        ),
        confirmLabel: title,
        isDestructive: true,
      },
      async run() {
        await mergePatients({
          organisationId,
          id: patientId,
          body: {
            duplicatePatientId,
            retainedLinkIds,
            version,
            duplicateVersion,
          },
        }).unwrap();
        navigation.dispatch(StackActions.popTo('PatientDetail', { patientId }));
      },
      successMessage: t('patients.merge.done'),
    });
  }

  const mergedIntoId = getMergedIntoId(
    duplicate.query.error ?? kept.query.error,
  );
  if (mergedIntoId) {
    return <MergedFileNotice patientId={mergedIntoId} />;
  }
  if (!kept.patient || !kept.links) {
    return <LoadingScreen title={title} query={kept.query} />;
  }
  if (!duplicate.patient || !duplicate.links) {
    return <LoadingScreen title={title} query={duplicate.query} />;
  }
  const { patient } = kept;
  const duplicateVersion = duplicate.patient.version;
  const usedCredit = calculateUsedCredit([patient, duplicate.patient]);
  return (
    <Screen title={title}>
      <ScrollContent>
        <MergeComparison
          patient={patient}
          duplicate={duplicate.patient}
          onSwap={() =>
            navigation.setParams({
              patientId: duplicatePatientId,
              duplicatePatientId: patientId,
            })
          }
        />
        {usedCredit.gt(0) && (
          <Banner
            tone="info"
            message={t('patients.merge.usedCredit', {
              amount: formatMoney(usedCredit, organisation),
            })}
          />
        )}
        <AppText color="textSecondary">
          {t('patients.merge.explanation')}
        </AppText>
        {links.length > 0 && (
          <MergeLinks
            links={{ kept: kept.links, duplicate: duplicate.links }}
            retainedIds={retainedLinkIds}
            onChange={setTickedIds}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          label={title}
          onPress={() => handleMerge(patient, duplicateVersion)}
        />
      </ActionBar>
    </Screen>
  );
}

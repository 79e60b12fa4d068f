import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Banner,
  Button,
  Card,
  ScrollContent,
  Stepper,
} from '../../../components/common';
import {
  CASE_STATUSES,
  findNextCaseStatus,
} from '../../../components/LabCase/caseStatuses';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { LabCaseDetail, Member } from '../../../services/api/generated';
import { useLinks } from '../../../shared/hooks/useLinks';
import { CaseComments } from './CaseComments';
import { CaseMembers } from './CaseMembers';
import { CasePrice } from './CasePrice';
import { CaseSummary } from './CaseSummary';
import { CaseTimeline } from './CaseTimeline';
import { ClinicResults } from './ClinicResults';
import { LinkedCases } from './LinkedCases';
import { MoveCaseButton } from './MoveCaseButton';
import { ProviderResults } from './ProviderResults';

interface CaseContentProps {
  labCase: LabCaseDetail;
  members: Member[];
  onRefresh(): Promise<unknown>;
}

export function CaseContent({ labCase, members, onRefresh }: CaseContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareText } = useLinks();
  const isClinic = useOrganisation().id === labCase.clinicId;
  const isExternal = labCase.providerOrgId === null;
  const canRemake = labCase.allowedActions.includes('remake');
  const { kind, status, clinicName, providerName } = labCase;
  const isRemade = labCase.linkedCases.some(
    ({ id }) => id !== labCase.remakeOfCaseId,
  );
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {status === 'cancelled' ? (
          <Banner
            tone="warning"
            message={
              labCase.patientName === null
                ? t('cases.cancelledWithoutPatient')
                : t('cases.cancelledNotice')
            }
          />
        ) : (
          <Card>
            <Stepper
              labels={CASE_STATUSES.map(step => t(`cases.statuses.${step}`))}
              currentIndex={CASE_STATUSES.indexOf(status)}
            />
          </Card>
        )}
        {isExternal && (
          <Banner
            tone="info"
            message={t('cases.external.notice', { providerName })}
            action={{
              label: t('cases.external.invite'),
              onPress: () =>
                shareText(
                  t(`cases.external.invitations.${kind}`, {
                    clinicName,
                    providerName,
                  }),
                ),
            }}
          />
        )}
        {labCase.patientName === null && (
          <Banner tone="neutral" message={t('cases.patientDeletedNotice')} />
        )}
        <CaseSummary labCase={labCase} />
        <CaseMembers labCase={labCase} members={members} />
        <LinkedCases labCase={labCase} />
        {isClinic ? (
          <ClinicResults labCase={labCase} />
        ) : (
          <ProviderResults labCase={labCase} />
        )}
        <CasePrice labCase={labCase} />
        <CaseComments labCase={labCase} />
        <CaseTimeline labCase={labCase} />
      </ScrollContent>
      {findNextCaseStatus(labCase) && (
        <ActionBar>
          <MoveCaseButton labCase={labCase} />
        </ActionBar>
      )}
      {canRemake && status === 'cancelled' && !isRemade && (
        <ActionBar>
          <Button
            label={t(`cases.sendElsewhere.${kind}`)}
            onPress={() =>
              navigation.navigate('CaseForm', { originalCaseId: labCase.id })
            }
          />
        </ActionBar>
      )}
    </>
  );
}

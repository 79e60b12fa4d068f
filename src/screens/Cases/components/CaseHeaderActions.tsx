import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import { WhatsAppIcon } from '../../../components/Contact/WhatsAppIcon';
import {
  formatCaseNumber,
  formatCaseTitle,
} from '../../../components/LabCase/caseText';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useWithdrawLabCaseMutation,
  type LabCaseDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { joinDetails } from '../../../utils/text';

export function CaseHeaderActions({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const organisationId = useOrganisation().id;
  const isClinic = organisationId === labCase.clinicId;
  const [withdrawLabCase] = useWithdrawLabCaseMutation();
  const {
    id,
    kind,
    clinicId,
    clinicName,
    providerName,
    partnerPhone,
    allowedActions,
  } = labCase;
  const number = formatCaseNumber(labCase.number);
  const removal =
    clinicId === null || labCase.providerOrgId === null
      ? 'deletion'
      : 'withdrawal';
  const removalTitle = t(`cases.${removal}.title`, { context: kind });
  const isCharged = labCase.status === 'delivered' && labCase.price !== null;
  const partnerName = isClinic ? providerName : clinicName;
  // A clinic finds the case by its number, so its patient's name stays out of WhatsApp.
  const reference = joinDetails(
    number,
    formatCaseTitle(labCase),
    clinicId === null && labCase.patientName,
  );

  function handleWithdraw() {
    return runAction({
      confirmation: {
        title: removalTitle,
        message: t(
          isCharged
            ? 'cases.deletion.chargedMessage'
            : `cases.${removal}.message`,
          { number, partnerName },
        ),
        confirmLabel: removalTitle,
        isDestructive: true,
      },
      run: () =>
        withdrawLabCase({ organisationId, id })
          .unwrap()
          .then(navigation.goBack),
      successMessage: t(`cases.${removal}.done`, { context: kind }),
    });
  }

  return (
    <>
      <CallIcon phone={partnerPhone} name={partnerName} />
      {!isClinic && (
        <WhatsAppIcon
          phone={partnerPhone}
          message={t(`cases.messages.${labCase.status}`, {
            clinicName,
            providerName,
            reference,
          })}
        />
      )}
      <MenuButton
        title={t(`cases.numberedTitles.${kind}`, { number })}
        items={[
          allowedActions.includes('edit') && {
            icon: 'create-outline',
            title: t('cases.edit', { context: kind }),
            onPress: () => navigation.navigate('EditCase', { caseId: id }),
          },
          allowedActions.includes('tryIn') && {
            icon: 'return-down-back-outline',
            title: t('cases.returnAfterTryIn'),
            onPress: () =>
              navigation.navigate('CaseForm', {
                originalCaseId: id,
                isTryIn: true,
              }),
          },
          allowedActions.includes('remake') && {
            icon: 'repeat-outline',
            title: t(isClinic ? 'cases.requestRemake' : 'cases.enterRemake', {
              context: kind,
            }),
            onPress: () =>
              navigation.navigate('CaseForm', { originalCaseId: id }),
          },
          allowedActions.includes('withdraw') && {
            icon: 'trash-outline',
            title: removalTitle,
            isDestructive: true,
            onPress: handleWithdraw,
          },
        ]}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import { formatCaseNumber } from '../../../components/LabCase/caseText';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useWithdrawLabCaseMutation,
  type LabCaseDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

export function CaseHeaderActions({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const isClinic = useOrganisation().id === labCase.clinicId;
  const [withdrawLabCase] = useWithdrawLabCaseMutation();
  const {
    id,
    clinicId,
    clinicName,
    providerName,
    partnerPhone,
    allowedActions,
  } = labCase;
  const number = formatCaseNumber(labCase.number);
  const removal = labCase.providerOrgId === null ? 'deletion' : 'withdrawal';

  function handleWithdraw() {
    return runAction({
      confirmation: {
        title: t(`cases.${removal}.title`),
        message: t(`cases.${removal}.message`, { number, providerName }),
        confirmLabel: t(`cases.${removal}.title`),
        isDestructive: true,
      },
      run: () =>
        withdrawLabCase({ organisationId: clinicId, id })
          .unwrap()
          .then(navigation.goBack),
      successMessage: t(`cases.${removal}.done`),
    });
  }

  return (
    <>
      <CallIcon
        phone={partnerPhone}
        name={isClinic ? providerName : clinicName}
      />
      <MenuButton
        title={t(`cases.numberedTitles.${labCase.kind}`, { number })}
        items={[
          allowedActions.includes('edit') && {
            icon: 'create-outline',
            title: t('cases.edit'),
            onPress: () => navigation.navigate('EditCase', { caseId: id }),
          },
          allowedActions.includes('remake') && {
            icon: 'repeat-outline',
            title: t('cases.requestRemake'),
            onPress: () =>
              navigation.navigate('CaseForm', { originalCaseId: id }),
          },
          allowedActions.includes('withdraw') && {
            icon: 'trash-outline',
            title: t(`cases.${removal}.title`),
            isDestructive: true,
            onPress: handleWithdraw,
          },
        ]}
      />
    </>
  );
}

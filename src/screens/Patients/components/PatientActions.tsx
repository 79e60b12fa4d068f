import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import { ContactIcons } from '../../../components/Contact/ContactIcons';
import { EditPatientSheet } from '../../../components/Patient/EditPatientSheet';
import { PatientLinksSheet } from '../../../components/PatientLink/PatientLinksSheet';
import { usePermission } from '../../../contexts/SessionContext';
import {
  useDeletePatientMutation,
  type PatientDetail,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { DepositSheet } from './DepositSheet';
import { DuplicatePickerSheet } from './DuplicatePickerSheet';
import { usePatientArchiving } from './usePatientArchiving';
import { usePatientDeletion } from './usePatientDeletion';

/** The buttons in the header of Patient Detail. */
export function PatientActions({ patient }: { patient: PatientDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = usePatientDeletion(patient.id);
  const canWrite = usePermission('records.write');
  const canBill = usePermission('money.manage');
  const canInvite = usePermission('operations.manage');
  const canAdminister = usePermission('organisation.administer');
  const { archivePatient } = usePatientArchiving(patient);
  const [deletePatient] = useDeletePatientMutation();
  const editSheet = useDisclosure();
  const linksSheet = useDisclosure();
  const depositSheet = useDisclosure();
  const mergeSheet = useDisclosure();
  const { id, clinicId, name, phone, archived } = patient;

  function handleDelete() {
    return confirmDeletion({
      title: t('patients.delete'),
      message: t('patients.deleteMessage', { name }),
      async run() {
        await deletePatient({ organisationId: clinicId, id }).unwrap();
        // The screens below this one may show the patient's deleted records.
        navigation.dispatch(StackActions.popToTop());
      },
      successMessage: t('patients.deleted'),
    });
  }

  return (
    <>
      <ContactIcons phone={phone} />
      <MenuButton
        title={name}
        items={[
          canWrite && {
            icon: 'create-outline',
            title: t('patients.edit'),
            onPress: editSheet.open,
          },
          {
            icon: 'phone-portrait-outline',
            title: canInvite
              ? t('patientLinks.invite')
              : t('patientLinks.linkedAccounts'),
            onPress: linksSheet.open,
          },
          canBill && {
            icon: 'lock-closed-outline',
            title: t('patientAccount.takeDeposit'),
            onPress: depositSheet.open,
          },
          canWrite &&
            !archived && {
              icon: 'archive-outline',
              title: t('patients.archive'),
              onPress: archivePatient,
            },
          canAdminister && {
            icon: 'git-merge-outline',
            title: t('patients.merge.open'),
            onPress: mergeSheet.open,
          },
          canAdminister && {
            icon: 'trash-outline',
            title: t('patients.delete'),
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
      />
      {editSheet.isOpen && (
        <EditPatientSheet patient={patient} onClose={editSheet.close} />
      )}
      {depositSheet.isOpen && (
        <DepositSheet patientId={id} onClose={depositSheet.close} />
      )}
      {mergeSheet.isOpen && (
        <DuplicatePickerSheet patient={patient} onClose={mergeSheet.close} />
      )}
      {linksSheet.isOpen && (
        <PatientLinksSheet patient={patient} onClose={linksSheet.close} />
      )}
    </>
  );
}

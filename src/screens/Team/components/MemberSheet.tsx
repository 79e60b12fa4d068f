import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  CheckboxField,
  FormSheet,
  ListRow,
} from '../../../components/common';
import { useAccount, useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useRemoveMemberMutation,
  useUpdateMemberMutation,
  type Member,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { RoleField } from './RoleField';

interface MemberSheetProps {
  member: Member;
  onClose(): void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const runAction = useAction();
  const account = useAccount();
  const { id: organisationId, type } = useOrganisation();
  const [updateMember] = useUpdateMemberMutation();
  const [removeMember] = useRemoveMemberMutation();
  const { userId, displayName: name } = member;

  const form = useApiForm({
    record: member,
    defaultValues: { role: member.role, treatsPatients: member.treatsPatients },
    async onSubmit(_values, idempotency) {
      await updateMember({
        organisationId,
        userId,
        ...idempotency,
        body: form.getChanges(),
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  const { role, treatsPatients } = form.watch();
  const willTreatPatients =
    role === 'dentist' || (role === 'owner' && treatsPatients);

  function handleRemove() {
    return runAction({
      confirmation: {
        title: t('team.remove'),
        message: member.treatsPatients
          ? t('team.removeDentistMessage', { name })
          : t('team.removeMessage', { name }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      },
      run: () =>
        removeMember({ organisationId, userId }).unwrap().then(onClose),
      successMessage: t('team.removed', { name }),
    });
  }

  return (
    <FormSheet title={name} form={form} onClose={onClose}>
      <RoleField control={form.control} name="role" />
      {type === 'clinic' && role === 'owner' && (
        <CheckboxField
          control={form.control}
          name="treatsPatients"
          label={t('team.treatsPatients')}
        />
      )}
      {member.treatsPatients && !willTreatPatients && (
        <Banner tone="warning" message={t('team.reassignmentWarning')} />
      )}
      {member.treatsPatients && userId !== account.id && (
        <ListRow
          icon="pie-chart-outline"
          title={t('commission.terms.title')}
          hasChevron
          onPress={() => navigation.navigate('DentistCommission', { userId })}
        />
      )}
      {userId !== account.id && (
        <ListRow
          icon="person-remove-outline"
          title={t('team.remove')}
          isDestructive
          onPress={handleRemove}
        />
      )}
    </FormSheet>
  );
}

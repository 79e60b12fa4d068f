import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmailField,
  FormSheet,
  PhoneField,
  SegmentedControl,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateInvitationMutation,
  type Role,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { RoleField } from './RoleField';
import { useShareInvitation } from './useShareInvitation';

const DESTINATION_KINDS = ['phone', 'email'] as const;

export function InviteSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, type, country } = useOrganisation();
  const shareInvitation = useShareInvitation();
  const [createInvitation] = useCreateInvitationMutation();
  const [destinationKind, setDestinationKind] = useState<'phone' | 'email'>(
    'phone',
  );

  const form = useApiForm<{ phone: string; email: string; role: Role }>({
    defaultValues: {
      phone: '',
      email: '',
      role: type === 'clinic' ? 'dentist' : 'staff',
    },
    fieldNames: { destination: destinationKind },
    async onSubmit(values, idempotency) {
      const body = { destination: values[destinationKind], role: values.role };
      const invitation = await createInvitation({
        organisationId,
        ...idempotency,
        body,
      }).unwrap();
      showToast(t('team.invited'));
      onClose();
      await shareInvitation(invitation);
    },
  });

  return (
    <FormSheet
      title={t('team.inviteTitle')}
      form={form}
      submitLabel={t('team.inviteAndShare')}
      onClose={onClose}
    >
      <SegmentedControl
        isTinted
        options={DESTINATION_KINDS.map(value => ({
          value,
          label: t(`signIn.channels.${value}`),
        }))}
        value={destinationKind}
        onChange={setDestinationKind}
      />
      {destinationKind === 'phone' ? (
        <PhoneField
          control={form.control}
          name="phone"
          label={t('common.mobileNumber')}
          defaultCountry={country}
          isRequired
        />
      ) : (
        <EmailField
          control={form.control}
          name="email"
          label={t('common.email')}
          isRequired
        />
      )}
      <RoleField control={form.control} name="role" />
    </FormSheet>
  );
}

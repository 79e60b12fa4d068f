import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import {
  useCreatePatientLinkMutation,
  useListDependantsQuery,
  type PatientLinkPreview,
  type PreviewPatientLinkApiArg,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import {
  Avatar,
  Banner,
  ChipField,
  Divider,
  FormSheet,
  ListRow,
} from '../common';
import { getDependantId, NEW_DEPENDANT, SELF } from '../Family/familyMembers';
import { listRelationOptions } from '../Family/relations';

interface LinkRecordSheetProps {
  credentials: PreviewPatientLinkApiArg['body'];
  preview: PatientLinkPreview;
  onClose(): void;
}

/** Names the record that a code opens, and links it to the user, a dependant or a new dependant. */
export function LinkRecordSheet({
  credentials,
  preview,
  onClose,
}: LinkRecordSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const dependants = useListDependantsQuery().data?.items ?? [];
  const [createPatientLink] = useCreatePatientLinkMutation();
  const { patientName, clinicName, hasUserName, dependantId } = preview;
  const suggestedMember = dependantId ?? (hasUserName ? SELF : NEW_DEPENDANT);

  const form = useApiForm({
    defaultValues: { familyMember: suggestedMember, relation: '' },
    async onSubmit({ familyMember, relation }, idempotency) {
      const person =
        familyMember === NEW_DEPENDANT
          ? { relation }
          : { dependantId: getDependantId(familyMember) };
      await createPatientLink({
        ...idempotency,
        body: { ...credentials, ...person },
      }).unwrap();
      showToast(t('patientLinks.linked', { clinicName }));
      onClose();
    },
  });
  const selectedMember = useWatch({
    control: form.control,
    name: 'familyMember',
  });

  return (
    <FormSheet
      title={t('patientLinks.recordFound')}
      form={form}
      submitLabel={t('patientLinks.link')}
      onClose={onClose}
    >
      <ListRow
        leading={<Avatar name={patientName} />}
        title={patientName}
        subtitle={joinDetails(formatDate(credentials.birthDate), clinicName)}
      />
      <Divider />
      <ChipField
        control={form.control}
        name="familyMember"
        label={t('patientLinks.whoIsThis')}
        options={[
          { value: SELF, label: t('patientView.me') },
          ...dependants.map(({ id, name }) => ({ value: id, label: name })),
          { value: NEW_DEPENDANT, label: t('patientLinks.addToFamily') },
        ]}
      />
      {selectedMember === NEW_DEPENDANT && (
        <ChipField
          control={form.control}
          name="relation"
          label={t('patientView.relation')}
          options={listRelationOptions()}
          isRequired
        />
      )}
      {selectedMember !== NEW_DEPENDANT &&
        selectedMember !== suggestedMember && (
          <Banner
            tone="warning"
            message={t('patientLinks.otherPersonWarning', { patientName })}
          />
        )}
    </FormSheet>
  );
}

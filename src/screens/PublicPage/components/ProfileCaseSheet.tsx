import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CheckboxField,
  Columns,
  DeleteRow,
  FormSheet,
  TextField,
} from '../../../components/common';
import {
  PhotoField,
  type PhotoValue,
} from '../../../components/File/PhotoField';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateProfileCaseMutation,
  useDeleteProfileCaseMutation,
  useUpdateProfileCaseMutation,
  type ProfileCase,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { getOwnPhoto } from './ownPhoto';

const PHOTO_FIELDS = ['before', 'after'] as const;

interface ProfileCaseValues {
  caption: string;
  before: PhotoValue;
  after: PhotoValue;
  consentConfirmed: boolean;
}

function getBody({ before, after, ...values }: ProfileCaseValues) {
  if (!before || !after) {
    throw new Error('the required fields before and after must be set');
  }
  return { ...values, beforeFileId: before.id, afterFileId: after.id };
}

interface ProfileCaseSheetProps {
  /** Omitted for a new case. */
  profileCase?: ProfileCase;
  onClose(): void;
}

export function ProfileCaseSheet({
  profileCase,
  onClose,
}: ProfileCaseSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createCase] = useCreateProfileCaseMutation();
  const [updateCase] = useUpdateProfileCaseMutation();
  const [deleteCase] = useDeleteProfileCaseMutation();

  const form = useApiForm<ProfileCaseValues>({
    record: profileCase,
    defaultValues: {
      caption: profileCase?.caption ?? '',
      before: profileCase ? getOwnPhoto(profileCase.beforeFileId) : null,
      after: profileCase ? getOwnPhoto(profileCase.afterFileId) : null,
      consentConfirmed: false,
    },
    fieldNames: { beforeFileId: 'before', afterFileId: 'after' },
    async onSubmit(values, idempotency) {
      const request = profileCase
        ? updateCase({
            id: profileCase.id,
            ...idempotency,
            body: form.getChanges(getBody),
          })
        : createCase({ ...idempotency, body: getBody(values) });
      await request.unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  const { control } = form;
  const [beforePhoto, afterPhoto] = useWatch({ control, name: PHOTO_FIELDS });
  // The server also asks for consent when the photos were replaced on another device.
  const isConsentRequested = form.submitError?.errors?.some(
    ({ field }) => field === 'consentConfirmed',
  );
  const { invalid, isDirty } = form.getFieldState(
    'consentConfirmed',
    form.formState,
  );
  const needsConsent =
    !profileCase ||
    isConsentRequested ||
    invalid ||
    isDirty ||
    beforePhoto?.id !== profileCase.beforeFileId ||
    afterPhoto?.id !== profileCase.afterFileId;

  return (
    <FormSheet
      title={
        profileCase ? t('publicPage.cases.edit') : t('publicPage.cases.add')
      }
      form={form}
      isLongForm
      onClose={onClose}
    >
      <Columns>
        {PHOTO_FIELDS.map(name => (
          <PhotoField
            key={name}
            control={control}
            name={name}
            label={t(`publicPage.cases.${name}`)}
            owner="user"
            isRequired
          />
        ))}
      </Columns>
      <TextField
        control={control}
        name="caption"
        label={t('publicPage.cases.caption')}
        hint={t('publicPage.cases.captionHint')}
        maxLength={inputLimits.createProfileCase.caption.maxLength}
        isRequired
      />
      {needsConsent && (
        <CheckboxField
          control={control}
          name="consentConfirmed"
          label={t('publicPage.cases.consent')}
          hint={t('publicPage.cases.consentHint')}
          isRequired
        />
      )}
      {profileCase && (
        <DeleteRow
          title={t('publicPage.cases.delete')}
          message={t('publicPage.cases.deleteMessage', {
            caption: profileCase.caption,
          })}
          successMessage={t('publicPage.cases.deleted')}
          onDelete={() =>
            deleteCase({ id: profileCase.id }).unwrap().then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}

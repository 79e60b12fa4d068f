import { useTranslation } from 'react-i18next';
import { DeleteRow, FormSheet, TextField } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateConsentTemplateMutation,
  useDeleteConsentTemplateMutation,
  useUpdateConsentTemplateMutation,
  type ConsentTemplate,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface ConsentTemplateSheetProps {
  /** Without an `id`, the sheet adds a template. */
  template: Partial<ConsentTemplate>;
  onClose(): void;
}

export function ConsentTemplateSheet({
  template,
  onClose,
}: ConsentTemplateSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisationId = useOrganisation().id;
  const [createTemplate] = useCreateConsentTemplateMutation();
  const [updateTemplate] = useUpdateConsentTemplateMutation();
  const [deleteTemplate] = useDeleteConsentTemplateMutation();
  const { id, title = '', text = '' } = template;

  const form = useApiForm({
    record: template,
    defaultValues: { title, text },
    async onSubmit(body, idempotency) {
      const request = id
        ? updateTemplate({
            organisationId,
            id,
            ...idempotency,
            body: form.getChanges(),
          })
        : createTemplate({ organisationId, ...idempotency, body });
      await request.unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={id ? t('consents.templates.edit') : t('consents.templates.add')}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('consents.templates.formTitle')}
        isRequired
      />
      <TextField
        control={form.control}
        name="text"
        label={t('consents.templates.text')}
        hint={id && t('consents.templates.editHint')}
        multiline
        isRequired
      />
      {id ? (
        <DeleteRow
          title={t('consents.templates.delete')}
          message={t('consents.templates.deleteMessage', { title })}
          successMessage={t('consents.templates.deleted')}
          onDelete={() =>
            deleteTemplate({ organisationId, id }).unwrap().then(onClose)
          }
        />
      ) : null}
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '../../../components/common';
import { useToast } from '../../../contexts/ToastContext';
import {
  useSaveVisitNoteMutation,
  type GetVisitNoteApiArg,
  type VisitNote,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface VisitNoteSheetProps {
  appointmentKey: GetVisitNoteApiArg;
  note: VisitNote;
  onClose(): void;
}

export function VisitNoteSheet({
  appointmentKey,
  note,
  onClose,
}: VisitNoteSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [saveNote] = useSaveVisitNoteMutation();
  const form = useApiForm({
    record: note,
    defaultValues: { text: note.text },
    async onSubmit({ text }, idempotency) {
      const body = { text, version: form.loadedVersion };
      await saveNote({ ...appointmentKey, ...idempotency, body }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet title={t('patients.note.title')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        label={t('patients.note.text')}
        hint={t('patients.note.hint')}
        multiline
        numberOfLines={6}
      />
    </FormSheet>
  );
}

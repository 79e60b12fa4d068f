import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  FieldFrame,
  FormSheet,
  TextField,
} from '../../../components/common';
import { useToast } from '../../../contexts/ToastContext';
import {
  useLazyGetVisitNoteQuery,
  useSaveVisitNoteMutation,
  type GetVisitNoteApiArg,
  type VisitNote,
} from '../../../services/api/generated';
import { convertToApiError } from '../../../services/axios/apiError';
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
  const [getNote] = useLazyGetVisitNoteQuery();
  // Held in state, so that a background refresh cannot advance the version that the form shows.
  const [originalVersion] = useState(note.version);
  const [newerNote, setNewerNote] = useState<VisitNote>();

  const form = useApiForm({
    defaultValues: { text: note.text },
    async onSubmit({ text }) {
      const body = { text, version: newerNote?.version ?? originalVersion };
      try {
        await saveNote({ ...appointmentKey, body }).unwrap();
        showToast(t('common.saved'));
        onClose();
      } catch (error) {
        if (convertToApiError(error).code !== 'stale_version') {
          throw error;
        }
        setNewerNote(await getNote(appointmentKey).unwrap());
      }
    },
  });

  return (
    <FormSheet
      title={t('patients.note.title')}
      form={form}
      errorBanner={
        newerNote &&
        !form.submitError && (
          <Banner tone="warning" message={t('patients.note.conflict')} />
        )
      }
      onClose={onClose}
    >
      {newerNote && (
        <FieldFrame
          label={t('patients.note.savedBy', { name: newerNote.updatedByName })}
        >
          <AppText selectable>
            {newerNote.text || t('patients.note.removed')}
          </AppText>
        </FieldFrame>
      )}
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

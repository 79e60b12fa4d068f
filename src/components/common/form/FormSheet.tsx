import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { FormMergeContext } from '../../../contexts/FormMergeContext';
import { BottomSheet } from '../BottomSheet';
import { FormActions, type FormActionsProps } from './FormActions';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface FormSheetProps<Values extends FieldValues>
  extends FormActionsProps<Values>, PropsWithChildren {
  title: string;
  headerActions?: ReactNode;
  onClose(): void;
}

/** A short form. Closing it with changes asks first. */
export function FormSheet<Values extends FieldValues>({
  title,
  headerActions,
  onClose,
  children,
  ...actionProps
}: FormSheetProps<Values>) {
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = useFormState({ control: actionProps.form.control });

  async function handleClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={title}
      headerActions={headerActions}
      footer={<FormActions {...actionProps} />}
      onClose={handleClose}
    >
      <FormMergeContext value={actionProps.form.lastMerge}>
        {children}
      </FormMergeContext>
    </BottomSheet>
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';
import { FormMergeContext } from '../../../contexts/FormMergeContext';
import { ActionBar } from '../ActionBar';
import { Screen, type ScreenProps } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { FormActions, type FormActionsProps } from './FormActions';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** A long form, with Save above the keyboard. Leaving it with changes asks first. */
export function FormScreen<Values extends FieldValues>({
  title,
  subtitle,
  actions,
  children,
  ...actionProps
}: FormActionsProps<Values> & ScreenProps) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty, isSubmitting } = useFormState({
    control: actionProps.form.control,
  });

  // A form's onSubmit navigates away while isSubmitting is still true.
  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Screen title={title} subtitle={subtitle} actions={actions}>
      <ScrollContent>
        <FormMergeContext value={actionProps.form.lastMerge}>
          {children}
        </FormMergeContext>
      </ScrollContent>
      <ActionBar>
        <FormActions {...actionProps} isLongForm />
      </ActionBar>
    </Screen>
  );
}

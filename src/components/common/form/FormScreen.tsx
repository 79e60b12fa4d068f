import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../ActionBar';
import { Banner } from '../Banner';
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { errors, isDirty, isSubmitting } = useFormState({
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
      <ScrollContent>{children}</ScrollContent>
      <ActionBar>
        {/* The invalid field may be scrolled out of view. */}
        {Object.keys(errors).length > 0 && (
          <Banner tone="danger" message={t('common.checkMarkedFields')} />
        )}
        <FormActions {...actionProps} />
      </ActionBar>
    </Screen>
  );
}

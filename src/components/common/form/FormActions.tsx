import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsJustMounted } from '../../../contexts/PressCooldownContext';
import { getErrorMessage } from '../../../services/axios/errorMessages';
import type { ApiForm } from '../../../shared/hooks/useApiForm';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Columns } from '../Columns';

export interface FormActionsProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  /** "Save" by default. */
  submitLabel?: string;
  /** An outlined second submit button. It sets the boolean field `name`, which the main button clears. */
  secondarySubmit?: { label: string; name: Path<Values> } | false;
  isDestructive?: boolean;
  /** Adds a banner while a field is invalid, because that field may be scrolled out of view. */
  isLongForm?: boolean;
  /** Replaces the standard banner, for an error that offers its own way forward. */
  errorBanner?: ReactNode;
}

/** The error of the last save, above the submit button. */
export function FormActions<Values extends FieldValues>({
  form: { control, setValue, submit, submitError, lastMerge },
  submitLabel,
  secondarySubmit,
  isDestructive,
  isLongForm,
  errorBanner,
}: FormActionsProps<Values>) {
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const isJustMounted = useIsJustMounted();
  const isUnanswered = submitError?.status === null;
  const buttonState = {
    isDisabled: isSubmitting,
    isPaused: isJustMounted && !isDirty,
  };

  function handleSubmit(isSecondary: boolean) {
    // Retry repeats the request of whichever button was pressed.
    if (secondarySubmit && !isUnanswered) {
      setValue(
        secondarySubmit.name,
        isSecondary as PathValue<Values, Path<Values>>,
      );
    }
    return submit();
  }

  return (
    <>
      {isLongForm && Object.keys(errors).length > 0 && (
        <Banner tone="danger" message={t('common.checkMarkedFields')} />
      )}
      {lastMerge && !submitError && (
        <Banner
          tone="warning"
          message={
            lastMerge.updatedByName
              ? t('common.merge.changedBy', { name: lastMerge.updatedByName })
              : t('common.merge.changed')
          }
        />
      )}
      {errorBanner ||
        (submitError && (
          <Banner tone="danger" message={getErrorMessage(submitError)} />
        ))}
      <Columns>
        {secondarySubmit && !isUnanswered && (
          <Button
            {...buttonState}
            variant="outline"
            label={secondarySubmit.label}
            onPress={() => handleSubmit(true)}
          />
        )}
        <Button
          {...buttonState}
          label={
            isUnanswered ? t('common.retry') : (submitLabel ?? t('common.save'))
          }
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => handleSubmit(false)}
        />
      </Columns>
    </>
  );
}

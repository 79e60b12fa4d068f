import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsJustMounted } from '../../../contexts/PressCooldownContext';
import { getErrorMessage } from '../../../services/axios/errorMessages';
import type { ApiForm } from '../../../shared/hooks/useApiForm';
import { Banner } from '../Banner';
import { Button } from '../Button';

export interface FormActionsProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  /** "Save" by default. */
  submitLabel?: string;
  isDestructive?: boolean;
  /** Adds a banner while a field is invalid, because that field may be scrolled out of view. */
  isLongForm?: boolean;
  /** Replaces the standard banner, for an error that offers its own way forward. */
  errorBanner?: ReactNode;
}

/** The error of the last save, above the submit button. */
export function FormActions<Values extends FieldValues>({
  form: { control, submit, submitError, lastMerge },
  submitLabel,
  isDestructive,
  isLongForm,
  errorBanner,
}: FormActionsProps<Values>) {
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const isJustMounted = useIsJustMounted();
  const isUnanswered = submitError?.status === null;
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
      <Button
        label={
          isUnanswered ? t('common.retry') : (submitLabel ?? t('common.save'))
        }
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isSubmitting}
        isPaused={isJustMounted && !isDirty}
        onPress={submit}
      />
    </>
  );
}

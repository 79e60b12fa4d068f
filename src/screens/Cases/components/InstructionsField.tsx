import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, InputBox } from '../../../components/common';
import { inputLimits } from '../../../services/api/generatedConstraints';
import type { ApiForm } from '../../../shared/hooks/useApiForm';
import { describesWork, type CaseValues } from './caseForm';

/** Required unless another field specifies the work or the study. */
export function InstructionsField({
  form: { control, clearErrors },
}: {
  form: ApiForm<CaseValues>;
}) {
  const { t } = useTranslation();
  const isWorkDescribed = useWatch({ control, compute: describesWork });
  const { field, fieldState } = useController({
    control,
    name: 'instructions',
    rules: {
      validate: (_text, values) =>
        describesWork(values) || t(`cases.workRequired.${values.kind}`),
    },
  });
  const label = t('cases.instructions');

  useEffect(() => {
    if (isWorkDescribed) {
      clearErrors('instructions');
    }
  }, [isWorkDescribed, clearErrors]);

  return (
    <FieldFrame
      name={field.name}
      label={label}
      errorMessage={fieldState.error?.message}
    >
      <InputBox
        ref={field.ref}
        aria-label={label}
        hasError={fieldState.invalid}
        multiline
        maxLength={inputLimits.createLabCase.instructions.maxLength}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </FieldFrame>
  );
}

import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import {
  createIdempotencyHeader,
  type IdempotencyHeader,
} from '../../services/api/idempotency';
import {
  convertToApiError,
  type ApiError,
} from '../../services/axios/apiError';
import { getFieldErrorMessage } from '../../services/axios/errorMessages';

interface ApiFormOptions<Values extends FieldValues> {
  defaultValues: Values;
  /** The form field for each request field that has another name, such as `{ start: 'time' }`. */
  fieldNames?: Record<string, Path<NoInfer<Values>>>;
  /** Sends the request with `.unwrap()`. `idempotency` stays the same until a save succeeds. */
  onSubmit(values: Values, idempotency: IdempotencyHeader): Promise<void>;
}

export interface ApiForm<
  Values extends FieldValues,
> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  /** The last save's error, unless all of it is shown on fields. */
  submitError: ApiError | undefined;
  clearSubmitError(): void;
}

export function useApiForm<Values extends FieldValues>({
  defaultValues,
  fieldNames,
  onSubmit,
}: ApiFormOptions<Values>): ApiForm<Values> {
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const idempotency = useRef<IdempotencyHeader>(undefined);
  const [submitError, setSubmitError] = useState<ApiError>();

  /** Returns false when the form has no control for `name`, such as a list of lines or a hidden field. */
  function showFieldError(name: Path<Values>, message: string): boolean {
    form.setError(name, { message }, { shouldFocus: true });
    const hasControl = form.getFieldState(name).error?.ref !== undefined;
    if (!hasControl) {
      form.clearErrors(name);
    }
    return hasControl;
  }

  /** Returns whether each field error of `error` has a form field to show it. */
  function showFieldErrors({ errors = [], params }: ApiError): boolean {
    const results = errors.map(({ field, code }) => {
      const name = fieldNames?.[field] ?? (field as Path<Values>);
      return (
        form.getValues(name) !== undefined &&
        showFieldError(name, getFieldErrorMessage(code, params))
      );
    });
    return results.length > 0 && results.every(Boolean);
  }

  async function saveValues(values: Values) {
    setSubmitError(undefined);
    idempotency.current ??= createIdempotencyHeader();
    try {
      await onSubmit(values, idempotency.current);
      idempotency.current = undefined;
    } catch (error) {
      const apiError = convertToApiError(error);
      if (!showFieldErrors(apiError)) {
        setSubmitError(apiError);
      }
    }
  }

  return {
    ...form,
    submit: () => form.handleSubmit(saveValues)(),
    submitError,
    clearSubmitError: () => setSubmitError(undefined),
  };
}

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

  /** Returns whether each field error of `error` has a form field to show it. */
  function showFieldErrors({ errors = [], params }: ApiError): boolean {
    const matches = errors
      .map(({ field, code }) => ({
        name: fieldNames?.[field] ?? (field as Path<Values>),
        code,
      }))
      .filter(({ name }) => form.getValues(name) !== undefined);
    for (const { name, code } of matches) {
      form.setError(
        name,
        { message: getFieldErrorMessage(code, params) },
        { shouldFocus: true },
      );
    }
    return matches.length > 0 && matches.length === errors.length;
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

import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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
import { selectIsOffline } from '../redux/connectionSlice';
import { useAppSelector } from '../redux/hooks';
import { getChangedFields, mergeFormValues } from './formChanges';

// Orders change a product's stock without advancing its version, so the stock has its own code.
const STALE_ERROR_CODES = ['stale_version', 'stock_changed'];

interface ApiFormOptions<Values extends FieldValues> {
  /**
   * The record that the form edits or decides on, from a live query. Its changes, and those
   * of `defaultValues`, reach the form only after the server has refused a save as stale.
   */
  record?: { version?: number; updatedByName?: string | null };
  defaultValues: Values;
  /** The form field for each request field that has another name, such as `{ start: 'time' }`. */
  fieldNames?: Record<string, Path<NoInfer<Values>>>;
  /** Sends the request with `.unwrap()`. `idempotency` stays the same until a save succeeds. */
  onSubmit(values: Values, idempotency: IdempotencyHeader): Promise<void>;
}

/** Describes the other person's save, once it has been merged into the form. */
export interface FormMerge {
  /** Their value of each field that both changed. */
  conflicts: FieldValues;
  updatedByName?: string | null;
}

type Changes<Body> = Partial<Body> & { version: number };

export interface ApiForm<
  Values extends FieldValues,
> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  /** The last save's error, unless all of it is shown on fields. */
  submitError: ApiError | undefined;
  clearSubmitError(): void;
  /** The version of `record` when the form opened, or at its last merge. A PUT or a decision sends it. */
  loadedVersion: number;
  /** The `defaultValues` of that version. */
  loadedValues: Values;
  /** Returns the body of a PATCH: the fields that the user changed, and `loadedVersion`. */
  getChanges(): Changes<Values>;
  /** `getBody` converts form values to request fields. */
  getChanges<Body extends object>(
    getBody: (values: Values) => Body,
  ): Changes<Body>;
  lastMerge: FormMerge | undefined;
}

export function useApiForm<Values extends FieldValues>({
  record,
  defaultValues,
  fieldNames,
  onSubmit,
}: ApiFormOptions<Values>): ApiForm<Values> {
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const isOffline = useAppSelector(selectIsOffline);
  const idempotency = useRef<IdempotencyHeader>(undefined);
  const [submitError, setSubmitError] = useState<ApiError>();
  const latest = { version: record?.version ?? 0, values: defaultValues };
  const [loaded, setLoaded] = useState(latest);
  const [lastMerge, setLastMerge] = useState<FormMerge>();

  const mergeLatestValues = useEffectEvent(() => {
    const edited = form.getValues();
    const { values, conflicts } = mergeFormValues({
      loaded: loaded.values,
      edited,
      latest: latest.values,
    });
    for (const name of Object.keys(getChangedFields(edited, values))) {
      form.setValue(name as Path<Values>, values[name]);
    }
    form.resetDefaultValues(latest.values);
    setLoaded(latest);
    setLastMerge({ conflicts, updatedByName: record?.updatedByName });
    setSubmitError(undefined);
  });

  // A refused write refetches its queries, so the latest record arrives even without the change feed.
  const canMerge =
    record !== undefined &&
    submitError !== undefined &&
    STALE_ERROR_CODES.includes(submitError.code) &&
    !isEqual(latest, loaded);
  useEffect(() => {
    if (canMerge) {
      mergeLatestValues();
    }
  }, [canMerge]);

  function getChanges(): Changes<Values>;
  function getChanges<Body>(getBody: (values: Values) => Body): Changes<Body>;
  function getChanges(getBody = (values: Values): object => values) {
    return {
      ...getChangedFields(getBody(loaded.values), getBody(form.getValues())),
      version: loaded.version,
    };
  }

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
      setLastMerge(undefined);
    } catch (error) {
      const apiError = convertToApiError(error);
      if (!showFieldErrors(apiError)) {
        setSubmitError(apiError);
      }
    }
  }

  /** Offline, no correction would let the form save, and a field may have no options to choose from. */
  function handleInvalidValues() {
    if (isOffline) {
      setSubmitError({ status: null, code: 'unreachable' });
      form.clearErrors();
    } else if (submitError?.code === 'unreachable') {
      setSubmitError(undefined);
    }
  }

  return {
    ...form,
    submit: () => form.handleSubmit(saveValues, handleInvalidValues)(),
    submitError,
    clearSubmitError: () => setSubmitError(undefined),
    loadedVersion: loaded.version,
    loadedValues: loaded.values,
    getChanges,
    lastMerge,
  };
}

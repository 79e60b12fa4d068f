import { useEffect } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useOrganisation } from '../../contexts/SessionContext';
import { useGetNextFileNumberQuery } from '../../services/api/generated';
import type { PatientFormValues } from './PatientFormFields';

/**
 * Keeps the clinic's next file number in the form until the user edits it. Once `isSent` is true, the
 * number changes only if the server refused it, because a retry must repeat the same request.
 */
export function useProposedFileNumber(
  { control, resetField }: UseFormReturn<PatientFormValues>,
  isSent: boolean,
): void {
  const { currentData } = useGetNextFileNumberQuery({
    organisationId: useOrganisation().id,
  });
  const { defaultValues, dirtyFields, errors } = useFormState({ control });
  const proposal = currentData?.fileNumber;
  const canReplace =
    proposal !== defaultValues?.fileNumber &&
    !dirtyFields.fileNumber &&
    (!isSent || errors.fileNumber !== undefined);

  useEffect(() => {
    if (proposal && canReplace) {
      resetField('fileNumber', { defaultValue: proposal });
    }
  }, [proposal, canReplace, resetField]);
}

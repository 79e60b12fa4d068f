import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, TextField } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListExternalProvidersQuery } from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import type { ApiForm } from '../../../shared/hooks/useApiForm';
import type { CaseValues } from './caseForm';

/** Suggests previously entered names, so that one provider's account is not split by spelling. */
export function ExternalProviderField({
  form: { control, setValue },
}: {
  form: ApiForm<CaseValues>;
}) {
  const { t } = useTranslation();
  const [kind, typedName] = useWatch({
    control,
    name: ['kind', 'externalProviderName'],
  });
  const { currentData } = useListExternalProvidersQuery({
    organisationId: useOrganisation().id,
    kind,
  });
  const recentProviders = currentData?.items ?? [];
  return (
    <>
      <TextField
        control={control}
        name="externalProviderName"
        label={t(`cases.external.names.${kind}`)}
        hint={t('cases.external.hint')}
        maxLength={inputLimits.createLabCase.externalProviderName.maxLength}
        isRequired
      />
      {recentProviders.length > 0 && (
        <ChipGroup
          options={recentProviders.map(({ name }) => ({
            value: name,
            label: name,
          }))}
          value={typedName}
          onChange={name =>
            setValue('externalProviderName', name, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </>
  );
}

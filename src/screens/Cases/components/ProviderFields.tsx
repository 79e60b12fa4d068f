import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  CheckboxField,
  SegmentedControl,
} from '../../../components/common';
import {
  NO_PARTNER,
  PartnerField,
} from '../../../components/Partner/PartnerField';
import type { LabCaseKind } from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import type { ApiForm } from '../../../shared/hooks/useApiForm';
import type { CaseValues } from './caseForm';
import { ExternalProviderField } from './ExternalProviderField';

interface ProviderFieldsProps {
  form: ApiForm<CaseValues>;
  canChangeKind: boolean;
}

export function ProviderFields({ form, canChangeKind }: ProviderFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [kind, isExternal] = useWatch({
    control,
    name: ['kind', 'isExternal'],
  });

  function changeKind(nextKind: LabCaseKind) {
    if (nextKind !== kind) {
      setValue('kind', nextKind);
      setValue('provider', NO_PARTNER);
      setValue('externalProviderName', '');
    }
  }

  return (
    <>
      {canChangeKind && (
        <SegmentedControl
          isTinted
          options={enumValues.LabCaseKind.map(value => ({
            value,
            label: t(`cases.kinds.${value}`),
          }))}
          value={kind}
          onChange={changeKind}
        />
      )}
      {isExternal ? (
        <ExternalProviderField form={form} />
      ) : (
        <>
          <PartnerField
            control={control}
            name="provider"
            type={kind === 'lab_case' ? 'lab' : 'imaging'}
            emptyAction={{
              label: t('cases.external.typeName'),
              onPress: () => setValue('isExternal', true),
            }}
          />
          <AppText variant="caption" color="textSecondary">
            {t(`cases.sharedDetails.${kind}`)}
          </AppText>
        </>
      )}
      <CheckboxField
        control={control}
        name="isExternal"
        label={t(`cases.external.toggles.${kind}`)}
      />
    </>
  );
}

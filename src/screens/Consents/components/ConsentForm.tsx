import { useNavigation } from '@react-navigation/native';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Card,
  ChipField,
  FormScreen,
  TextField,
  TitledCard,
} from '../../../components/common';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateConsentMutation,
  type ConsentTemplate,
  type Patient,
} from '../../../services/api/generated';
import {
  enumValues,
  inputLimits,
} from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { getLanguage } from '../../../utils/language/i18n';
import { SignatureField } from './SignatureField';

interface ConsentFormProps {
  patient: Patient;
  template: ConsentTemplate;
  /** The template was edited after the screen opened. */
  isTemplateChanged: boolean;
}

export function ConsentForm({
  patient,
  template,
  isTemplateChanged,
}: ConsentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [createConsent] = useCreateConsentMutation();

  const form = useApiForm({
    defaultValues: { signerRole: '', signerName: '', signature: '' },
    async onSubmit(values, idempotency) {
      const isGuardian = values.signerRole === 'guardian';
      await createConsent({
        organisationId: patient.clinicId,
        id: patient.id,
        ...idempotency,
        body: {
          templateId: template.id,
          version: template.version,
          signerRole: isGuardian ? 'guardian' : 'patient',
          signerName: isGuardian ? values.signerName : patient.name,
          signature: values.signature,
          locale: getLanguage(),
        },
      }).unwrap();
      showToast(t('consents.signed'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const signerRole = useWatch({ control, name: 'signerRole' });

  return (
    <FormScreen
      title={t('consents.consent')}
      subtitle={patient.name}
      form={form}
      submitLabel={t('consents.sign')}
    >
      {isTemplateChanged && (
        <Banner tone="warning" message={t('consents.templateChanged')} />
      )}
      <TitledCard title={template.title}>
        <AppText variant="bodyLarge">{template.text}</AppText>
      </TitledCard>
      <Card>
        <ChipField
          control={control}
          name="signerRole"
          label={t('consents.signer')}
          hint={signerRole === 'patient' ? patient.name : undefined}
          options={enumValues.SignerRole.map(value => ({
            value,
            label: t(`consents.signerRoles.${value}`),
          }))}
          isRequired
        />
        {signerRole === 'guardian' && (
          <TextField
            control={control}
            name="signerName"
            label={t('consents.guardianName')}
            autoCapitalize="words"
            maxLength={inputLimits.createConsent.signerName.maxLength}
            isRequired
          />
        )}
        <FormProvider {...form}>
          <SignatureField />
        </FormProvider>
      </Card>
    </FormScreen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingScreen, Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetPatientQuery,
  useListConsentTemplatesQuery,
} from '../../services/api/generated';
import { ConsentForm } from './components/ConsentForm';

export function SignConsentScreen({ route }: RootScreenProps<'SignConsent'>) {
  const { t } = useTranslation();
  const organisationId = useOrganisation().id;
  const { patientId, templateId } = route.params;
  const patientQuery = useGetPatientQuery({ organisationId, id: patientId });
  const templatesQuery = useListConsentTemplatesQuery({ organisationId });
  const patient = patientQuery.currentData;
  const template = templatesQuery.currentData?.items.find(
    ({ id }) => id === templateId,
  );
  const [initialVersion] = useState(template?.version);

  if (!patient || !templatesQuery.currentData) {
    return (
      <LoadingScreen
        title={t('consents.consent')}
        query={patient ? templatesQuery : patientQuery}
      />
    );
  }
  if (!template) {
    return (
      <Screen title={t('consents.consent')}>
        <EmptyState
          icon="document-text-outline"
          message={t('consents.templateDeleted')}
        />
      </Screen>
    );
  }
  // The key discards the signature when the text changes, so that it is never saved under a text that was not read.
  return (
    <ConsentForm
      key={template.version}
      patient={patient}
      template={template}
      isTemplateChanged={
        template.version !== (initialVersion ?? template.version)
      }
    />
  );
}

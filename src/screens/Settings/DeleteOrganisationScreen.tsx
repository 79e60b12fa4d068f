import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  AppText,
  Banner,
  Button,
  InfoRow,
  LoadingScreen,
  Screen,
  ScrollContent,
  TextField,
  TitledCard,
} from '../../components/common';
import { useDevice } from '../../contexts/DeviceContext';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  usePreviewOrganisationDeletionQuery,
  useRequestOrganisationDeletionMutation,
} from '../../services/api/generated';
import { getErrorMessage } from '../../services/axios/errorMessages';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { formatInstantDate } from '../../utils/dates';
import { DeletionSummary } from './components/DeletionSummary';

export function DeleteOrganisationScreen({
  navigation,
}: RootScreenProps<'DeleteOrganisation'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { timeZone } = useDevice().region;
  const { id: organisationId, name } = useOrganisation();
  const previewQuery = usePreviewOrganisationDeletionQuery({ organisationId });
  const [requestDeletion] = useRequestOrganisationDeletionMutation();
  const form = useApiForm({
    defaultValues: { name: '' },
    // The account is then refetched without the membership, which closes this workspace.
    async onSubmit(body, idempotency) {
      const { completesAt } = await requestDeletion({
        organisationId,
        body,
        ...idempotency,
      }).unwrap();
      const date = formatInstantDate(completesAt, timeZone);
      showToast(t('deletion.organisation.done', { name, date }), 'info');
    },
  });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const preview = previewQuery.currentData;

  if (!preview) {
    return (
      <LoadingScreen
        title={t('deletion.organisation.title')}
        query={previewQuery}
      />
    );
  }
  return (
    <Screen title={t('deletion.organisation.title')} subtitle={name}>
      <ScrollContent>
        {preview.cancellations.length > 0 && (
          <TitledCard title={t('deletion.organisation.cancelledTitle')}>
            {preview.cancellations.map(({ kind, count }) => (
              <InfoRow
                key={kind}
                label={t(`deletion.kinds.${kind}`)}
                value={String(count)}
                valueColor="danger"
              />
            ))}
            <AppText variant="caption" color="textSecondary">
              {t('deletion.organisation.cancelledHint')}
            </AppText>
          </TitledCard>
        )}
        <DeletionSummary
          subject="organisation"
          completionDate={formatInstantDate(preview.completesAt, timeZone)}
        />
        <Button
          variant="text"
          icon="download-outline"
          label={t('deletion.organisation.export')}
          onPress={() => navigation.navigate('Export')}
        />
      </ScrollContent>
      <ActionBar>
        <TextField
          control={form.control}
          name="name"
          label={t('deletion.organisation.nameLabel')}
          hint={name}
          isRequired
          autoCorrect={false}
          autoComplete="off"
        />
        {form.submitError && (
          <Banner tone="danger" message={getErrorMessage(form.submitError)} />
        )}
        <Button
          variant="danger"
          label={t('deletion.organisation.title')}
          isDisabled={typedName.trim() === ''}
          onPress={form.submit}
        />
      </ActionBar>
    </Screen>
  );
}

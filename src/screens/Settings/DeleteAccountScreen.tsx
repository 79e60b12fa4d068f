import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { useDevice } from '../../contexts/DeviceContext';
import { useToast } from '../../contexts/ToastContext';
import {
  usePreviewAccountDeletionQuery,
  useRequestAccountDeletionMutation,
  type AccountDeletionPreview,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { useAppDispatch } from '../../shared/redux/hooks';
import { endSession } from '../../shared/redux/sessionThunks';
import { formatInstantDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { DeletionSummary } from './components/DeletionSummary';
import {
  BlockingOrganisations,
  IncludedOrganisations,
} from './components/OwnedOrganisations';

function AccountDeletion({
  completesAt,
  blockingOrganisations,
  includedOrganisations,
}: AccountDeletionPreview) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const showToast = useToast();
  const { timeZone } = useDevice().region;
  const [requestDeletion] = useRequestAccountDeletionMutation();
  const date = formatInstantDate(completesAt, timeZone);
  const isBlocked = blockingOrganisations.length > 0;

  async function deleteAccount() {
    const deletion = await requestDeletion({}).unwrap();
    showToast(
      t('deletion.account.done', {
        date: formatInstantDate(deletion.completesAt, timeZone),
      }),
      'info',
    );
    await dispatch(endSession());
  }

  function confirmDeletion() {
    const names = joinDetails(...includedOrganisations.map(({ name }) => name));
    return runAction({
      confirmation: {
        title: t('deletion.account.confirmTitle'),
        message: names
          ? t('deletion.account.confirmMessageWithOrganisations', {
              date,
              names,
            })
          : t('deletion.account.confirmMessage', { date }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      run: deleteAccount,
    });
  }

  return (
    <>
      <ScrollContent>
        {isBlocked && (
          <BlockingOrganisations organisations={blockingOrganisations} />
        )}
        <DeletionSummary subject="account" completionDate={date} />
        {includedOrganisations.length > 0 && (
          <IncludedOrganisations organisations={includedOrganisations} />
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          variant="danger"
          label={t('deletion.account.submit')}
          isDisabled={isBlocked}
          onPress={confirmDeletion}
        />
      </ActionBar>
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const previewQuery = usePreviewAccountDeletionQuery();

  return (
    <Screen title={t('deletion.account.title')}>
      <QueryView query={previewQuery}>
        {preview => <AccountDeletion {...preview} />}
      </QueryView>
    </Screen>
  );
}

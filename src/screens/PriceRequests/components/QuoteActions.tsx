import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import {
  useAcceptPriceRequestMutation,
  useDeclinePriceRequestMutation,
  useWithdrawPriceRequestMutation,
  type PriceRequest,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

interface QuoteActionsProps {
  request: PriceRequest;
  /** False for a comparison's only request, which is deleted from the screen's menu. */
  canWithdraw: boolean;
}

export function QuoteActions({ request, canWithdraw }: QuoteActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const [acceptRequest] = useAcceptPriceRequestMutation();
  const [declineRequest] = useDeclinePriceRequestMutation();
  const [withdrawRequest] = useWithdrawPriceRequestMutation();
  const { outcome, version, allowedActions, partnerName: name } = request;
  const ids = { organisationId: request.fromClinicId, id: request.id };
  const isProvider = request.partnerType !== 'store';

  function openCaseForm() {
    navigation.navigate('CaseForm', { priceRequestId: request.id });
  }

  function handleAccept() {
    return runAction({
      async run() {
        await acceptRequest({ ...ids, body: { version } }).unwrap();
        if (isProvider) {
          openCaseForm();
        }
      },
      successMessage: t('priceRequests.accepted'),
    });
  }

  function handleDecline() {
    return runAction({
      confirmation: {
        title: t('priceRequests.declineTitle'),
        message: t('priceRequests.declineMessage', { name }),
        confirmLabel: t('common.decline'),
        isDestructive: true,
      },
      run: () => declineRequest({ ...ids, body: { version } }).unwrap(),
      successMessage: t('priceRequests.declined'),
    });
  }

  function handleWithdraw() {
    return runAction({
      confirmation: {
        title: t('priceRequests.withdrawTitle'),
        message: t('priceRequests.withdrawMessage', { name }),
        confirmLabel: t('priceRequests.withdraw'),
        isDestructive: true,
      },
      run: () => withdrawRequest(ids).unwrap(),
      successMessage: t('priceRequests.withdrawn'),
    });
  }

  return (
    <>
      {allowedActions.includes('withdraw') && canWithdraw && (
        <Button
          variant="outline"
          label={t('priceRequests.withdraw')}
          onPress={handleWithdraw}
        />
      )}
      {allowedActions.includes('accept') && (
        <>
          <Button label={t('common.accept')} onPress={handleAccept} />
          <Button
            variant="outline"
            label={t('common.decline')}
            onPress={handleDecline}
          />
        </>
      )}
      {outcome === 'accepted' && !isProvider && (
        <Button
          variant="outline"
          label={t('priceRequests.contactStore')}
          onPress={() =>
            navigation.navigate('Listing', { id: request.toOrgId })
          }
        />
      )}
      {allowedActions.includes('sendCase') && (
        <Button
          variant="outline"
          label={t('cases.send')}
          onPress={openCaseForm}
        />
      )}
    </>
  );
}

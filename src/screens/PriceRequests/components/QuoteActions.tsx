import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { getCaseKind } from '../../../components/LabCase/caseKind';
import { formatQuotePrice } from '../../../components/PriceRequest/quoteText';
import {
  useAcceptPriceRequestMutation,
  useDeclinePriceRequestMutation,
  useWithdrawPriceRequestMutation,
  type PriceRequest,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { QuoteOrderButton } from './QuoteOrderButton';

interface QuoteActionsProps {
  request: PriceRequest;
  /** The other requests of the comparison. */
  otherRequests: PriceRequest[];
}

export function QuoteActions({ request, otherRequests }: QuoteActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const [acceptRequest] = useAcceptPriceRequestMutation();
  const [declineRequest] = useDeclinePriceRequestMutation();
  const [withdrawRequest] = useWithdrawPriceRequestMutation();
  const { outcome, version, allowedActions, partnerName: name } = request;
  const ids = { organisationId: request.fromClinicId, id: request.id };
  const isProvider = request.partnerType !== 'store';
  // A comparison's only request is deleted from the screen's menu.
  const canWithdraw = otherRequests.length > 0;

  function openCaseForm() {
    navigation.navigate('CaseForm', {
      priceRequestId: request.id,
      providerOrgId: request.toOrgId,
    });
  }

  /** Returns undefined when accepting affects no other partner and places no order. */
  function getAcceptConfirmation() {
    const names = otherRequests
      .filter(({ status }) => status !== 'closed')
      .map(({ partnerName }) => partnerName)
      .join(t('patients.listSeparator'));
    const message = [
      !isProvider &&
        t('priceRequests.acceptPlacesOrder', {
          name,
          price: formatQuotePrice(request),
        }),
      names && t('priceRequests.acceptClosesOthers', { names }),
    ]
      .filter(Boolean)
      .join(' ');
    return message
      ? {
          title: t('priceRequests.acceptTitle'),
          message,
          confirmLabel: t('common.accept'),
        }
      : undefined;
  }

  function handleAccept() {
    return runAction({
      confirmation: getAcceptConfirmation(),
      async run() {
        const { orderId } = await acceptRequest({
          ...ids,
          body: { version },
        }).unwrap();
        if (orderId) {
          navigation.navigate('OrderDetail', { orderId });
        } else {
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
          <Button
            variant="outline"
            label={t('common.accept')}
            onPress={handleAccept}
          />
          <Button
            variant="text"
            label={t('common.decline')}
            onPress={handleDecline}
          />
        </>
      )}
      {outcome === 'accepted' && !isProvider && request.orderId === null && (
        <Button
          variant="outline"
          label={t('priceRequests.contactStore')}
          onPress={() =>
            navigation.navigate('Listing', { id: request.toOrgId })
          }
        />
      )}
      <QuoteOrderButton request={request} />
      {allowedActions.includes('sendCase') && (
        <Button
          variant="outline"
          label={t('cases.send', { context: getCaseKind(request.partnerType) })}
          onPress={openCaseForm}
        />
      )}
    </>
  );
}

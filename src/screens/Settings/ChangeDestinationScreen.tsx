import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  ScrollContent,
} from '../../components/common';
import { useAccount } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useChangeDestinationMutation,
  type Channel,
} from '../../services/api/generated';
import { formatPhoneNumber } from '../../utils/phone';
import { ChannelLoader } from '../SignIn/components/ChannelLoader';
import { CodeForm } from '../SignIn/components/CodeForm';
import {
  DestinationForm,
  type SentCode,
} from '../SignIn/components/DestinationForm';
import type { DestinationKind } from './components/DestinationRow';

const KINDS_BY_CHANNEL: Record<Channel, DestinationKind> = {
  phone: 'phone',
  whatsapp: 'phone',
  email: 'email',
};

export function ChangeDestinationScreen({
  navigation,
  route,
}: RootScreenProps<'ChangeDestination'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const currentDestination = useAccount()[kind];
  const [changeDestination] = useChangeDestinationMutation();
  const [sentCode, setSentCode] = useState<SentCode>();

  async function saveDestination(destination: string, code: string) {
    await changeDestination({ body: { destination, code } }).unwrap();
    showToast(t(`settings.destination.${kind}.saved`));
    navigation.goBack();
  }

  function renderDestinationForm(allChannels: Channel[]) {
    const channels = allChannels.filter(
      channel => KINDS_BY_CHANNEL[channel] === kind,
    );
    return channels.length > 0 ? (
      <DestinationForm
        title={t(`settings.destination.${kind}.formTitle`)}
        channels={channels}
        onCodeSent={setSentCode}
      />
    ) : (
      <EmptyState
        icon="alert-circle-outline"
        message={t(`settings.destination.${kind}.unavailable`)}
      />
    );
  }

  const action = currentDestination ? 'change' : 'add';
  const hint = currentDestination
    ? t('settings.destination.replaceHint', {
        current: formatPhoneNumber(currentDestination),
      })
    : t('settings.destination.addHint');

  return (
    <Screen title={t(`settings.destination.${kind}.${action}`)}>
      <ScrollContent>
        <Banner tone="info" message={hint} />
        {sentCode ? (
          <>
            <CodeForm
              sentCode={sentCode}
              onVerify={code => saveDestination(sentCode.destination, code)}
            />
            <Button
              variant="text"
              label={t(`settings.destination.${kind}.useAnother`)}
              onPress={() => setSentCode(undefined)}
            />
          </>
        ) : (
          <ChannelLoader>{renderDestinationForm}</ChannelLoader>
        )}
      </ScrollContent>
    </Screen>
  );
}

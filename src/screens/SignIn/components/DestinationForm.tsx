import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  EmailField,
  FormActions,
  PhoneField,
  SegmentedControl,
} from '../../../components/common';
import { useDevice } from '../../../contexts/DeviceContext';
import {
  useSendCodeMutation,
  type Channel,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { spacing } from '../../../styles';
import { getLanguage } from '../../../utils/language/i18n';
import { CountdownBanner } from './CountdownBanner';

export interface SentCode {
  channel: Channel;
  destination: string;
}

interface DestinationFormProps {
  title: string;
  channels: Channel[];
  onCodeSent(sentCode: SentCode): void;
}

export function DestinationForm({
  title,
  channels,
  onCodeSent,
}: DestinationFormProps) {
  const { t } = useTranslation();
  const { region } = useDevice();
  const [sendCode] = useSendCodeMutation();
  const [channel, setChannel] = useState(channels[0] ?? 'phone');

  const form = useApiForm({
    defaultValues: { phone: '', email: '' },
    fieldNames: { destination: channel === 'email' ? 'email' : 'phone' },
    async onSubmit({ phone, email }) {
      const body = {
        channel,
        destination: channel === 'email' ? email : phone,
        locale: getLanguage(),
      };
      const { destination } = await sendCode({ body }).unwrap();
      onCodeSent({ channel, destination });
    },
  });

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {channels.length > 1 && (
        <SegmentedControl
          isTinted
          options={channels.map(value => ({
            value,
            label: t(`signIn.channels.${value}`),
          }))}
          value={channel}
          onChange={setChannel}
        />
      )}
      {channel === 'email' ? (
        <EmailField
          control={form.control}
          name="email"
          label={t('common.email')}
          isRequired
        />
      ) : (
        <PhoneField
          control={form.control}
          name="phone"
          label={t('common.mobileNumber')}
          defaultCountry={region.country}
          isRequired
        />
      )}
      <FormActions
        form={form}
        submitLabel={t('signIn.sendCode')}
        errorBanner={
          form.submitError?.status === 429 && (
            <CountdownBanner error={form.submitError} />
          )
        }
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('signIn.codeHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

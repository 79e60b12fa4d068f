import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, FormActions } from '../../../components/common';
import { useSendCodeMutation } from '../../../services/api/generated';
import { isApiError } from '../../../services/axios/apiError';
import { useAction } from '../../../shared/hooks/useAction';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { spacing } from '../../../styles';
import { getLanguage } from '../../../utils/language/i18n';
import { formatPhoneNumber } from '../../../utils/phone';
import { CodeField } from './CodeField';
import { CountdownBanner } from './CountdownBanner';
import type { SentCode } from './DestinationForm';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ onPress }: { onPress(): Promise<void> }) {
  const { t } = useTranslation();
  const timeLeft = useCountdown(RESEND_DELAY_SECONDS);
  if (timeLeft) {
    return (
      <AppText color="textSecondary" isCentered>
        {t('signIn.resendIn', { timeLeft })}
      </AppText>
    );
  }
  return <Button variant="text" label={t('signIn.resend')} onPress={onPress} />;
}

interface CodeFormProps {
  sentCode: SentCode;
  onVerify(code: string): Promise<void>;
}

export function CodeForm({
  sentCode: { channel, destination },
  onVerify,
}: CodeFormProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [sendCode] = useSendCodeMutation();
  const [resendCount, setResendCount] = useState(0);
  const form = useApiForm({
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      try {
        await onVerify(code);
      } catch (error) {
        // Full boxes take no digits, whether typed, pasted or filled in from a message.
        if (isApiError(error) && error.errors?.[0]?.code === 'wrong_code') {
          form.setValue('code', '');
        }
        throw error;
      }
    },
  });

  function resendCode() {
    return runAction({
      async run() {
        await sendCode({
          body: { channel, destination, locale: getLanguage() },
        }).unwrap();
        setResendCount(resendCount + 1);
      },
      successMessage: t('signIn.resent'),
    });
  }

  return (
    <Card style={styles.card}>
      <AppText color="textSecondary">{t(`signIn.sentBy.${channel}`)}</AppText>
      <AppText variant="title">{formatPhoneNumber(destination)}</AppText>
      <CodeField control={form.control} onComplete={form.submit} />
      <FormActions
        form={form}
        submitLabel={t('common.continue')}
        errorBanner={
          form.submitError?.status === 429 && (
            <CountdownBanner error={form.submitError} />
          )
        }
      />
      <ResendButton key={resendCount} onPress={resendCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

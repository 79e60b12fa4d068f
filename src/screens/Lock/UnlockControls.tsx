import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../components/common';
import { useAndroidBackButton } from '../../shared/hooks/useAndroidBackButton';
import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';
import { spacing } from '../../styles';
import { useAuthentication } from './useAuthentication';

interface UnlockControlsProps {
  isForeground: boolean;
  onUnlock(): void;
}

export function UnlockControls({
  isForeground,
  onUnlock,
}: UnlockControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const authenticateUser = useAuthentication();
  const hasPrompted = useRef(false);
  // Back must not reach the screens and sheets under the lock.
  useAndroidBackButton(BackHandler.exitApp);

  async function promptForUnlock() {
    hasPrompted.current = true;
    Keyboard.dismiss();
    if (await authenticateUser()) {
      onUnlock();
    }
  }

  // The prompt itself takes the app out of the foreground, so it opens by itself only once.
  const promptAutomatically = useEffectEvent(promptForUnlock);
  useEffect(() => {
    if (isForeground && !hasPrompted.current) {
      promptAutomatically();
    }
  }, [isForeground]);

  return (
    <View style={styles.controls}>
      <AppText role="heading" variant="figure" color="primary" isCentered>
        {t('lock.title')}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary" isCentered>
        {t('lock.hint')}
      </AppText>
      <Button
        icon="finger-print"
        label={t('lock.unlock')}
        onPress={promptForUnlock}
      />
      <Button
        variant="outline"
        label={t('lock.signInWithCode')}
        onPress={() => dispatch(signOut())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'stretch', gap: spacing.md },
});

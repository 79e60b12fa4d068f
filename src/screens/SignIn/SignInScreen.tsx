import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, Logo, ScrollContent } from '../../components/common';
import type { RootScreenProps } from '../../routes/types';
import { useLinks } from '../../shared/hooks/useLinks';
import { useAppDispatch } from '../../shared/redux/hooks';
import { changeLanguage } from '../../shared/redux/languageThunks';
import { colors, layout, radii, spacing } from '../../styles';
import { getLanguage, LANGUAGE_NAMES } from '../../utils/language/i18n';
import { ChannelLoader } from './components/ChannelLoader';
import { DestinationForm } from './components/DestinationForm';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { openPrivacyPolicy } = useLinks();
  const otherLanguage = getLanguage() === 'ar' ? 'en' : 'ar';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { paddingTop: insets.top }]}
    >
      <ScrollContent>
        <Button
          variant="text"
          icon="globe-outline"
          label={LANGUAGE_NAMES[otherLanguage]}
          style={styles.languageButton}
          onPress={() => dispatch(changeLanguage(otherLanguage))}
        />
        <View style={styles.brand}>
          <Logo />
          <AppText role="heading" variant="display" color="primary">
            {t('common.appName')}
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary" isCentered>
            {t('signIn.tagline')}
          </AppText>
        </View>
        <ChannelLoader>
          {channels => (
            <DestinationForm
              title={t('signIn.title')}
              channels={channels}
              onCodeSent={sentCode => navigation.navigate('Code', sentCode)}
            />
          )}
        </ChannelLoader>
        <Button
          variant="text"
          label={t('settings.privacyPolicy')}
          onPress={openPrivacyPolicy}
        />
      </ScrollContent>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  languageButton: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
});

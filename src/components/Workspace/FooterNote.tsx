import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../styles';
import { AppText } from '../common';
import { ConnectionBanner } from './ConnectionBanner';

export function FooterNote() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      <ConnectionBanner />
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {t('navigation.footerNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: 2, backgroundColor: colors.surface },
});

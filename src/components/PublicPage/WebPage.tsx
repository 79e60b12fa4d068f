import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useLinks } from '../../shared/hooks/useLinks';
import { colors, layout } from '../../styles';
import { getLanguage } from '../../utils/language/i18n';
import { EmptyState, LoadingState } from '../common';

/** Shows a dentist's page in the app's language. */
export function WebPage({ title, url }: { title: string; url: string }) {
  const { t } = useTranslation();
  const { WebView } = useDevice();
  const { openUrl } = useLinks();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function reloadPage() {
    setIsLoaded(false);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={t('publicPage.loadFailed')}
        action={{ label: t('common.retry'), onPress: reloadPage }}
      />
    );
  }
  return (
    <View style={layout.fill}>
      <WebView
        accessibilityLabel={title}
        url={`${url}?lang=${getLanguage()}`}
        onOpenLink={openUrl}
        onLoad={() => setIsLoaded(true)}
        onError={() => setHasFailed(true)}
      />
      {!isLoaded && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <LoadingState />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { backgroundColor: colors.background },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common';
import { useDevice } from '../../contexts/DeviceContext';
import { colors } from '../../styles';

export function CrashScreen() {
  const { t } = useTranslation();
  const { lifecycle } = useDevice();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="build-outline"
        message={t('common.crashed')}
        action={{ label: t('common.restart'), onPress: lifecycle.restart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { colors, spacing } from '../../styles';

export function LoadingState() {
  const { t } = useTranslation();
  const { Spinner } = useDevice();
  return (
    <View accessible aria-label={t('common.loading')} style={styles.container}>
      <Spinner size={36} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
});

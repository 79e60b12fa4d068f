import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Course } from '../../services/api/generated';
import { spacing } from '../../styles';
import { joinDetails } from '../../utils/text';
import { AppText, ProgressBar } from '../common';

export function SeatsBar({ course }: { course: Course }) {
  const { t } = useTranslation();
  const { seats, enrolledCount, waitlistedCount } = course;
  return (
    <View style={styles.container}>
      <ProgressBar
        label={t('academy.seats')}
        fraction={enrolledCount / seats}
      />
      <AppText variant="caption" color="textSecondary">
        {joinDetails(
          t('academy.seatsTaken', { enrolledCount, seats }),
          waitlistedCount > 0 &&
            t('academy.waitlistLength', { waitlistedCount }),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingTop: spacing.xs },
});

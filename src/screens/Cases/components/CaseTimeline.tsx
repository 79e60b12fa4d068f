import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, TitledCard } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { LabCaseEvent } from '../../../services/api/generated';
import { colors, radii, spacing, tones } from '../../../styles';
import { formatInstantDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatUserName } from '../../../utils/userNames';

export function CaseTimeline({ events }: { events: LabCaseEvent[] }) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  return (
    <TitledCard title={t('cases.timeline')}>
      <View>
        {events.map(({ type, actorName, createdAt }, index) => (
          <View key={index} accessible style={styles.event}>
            <View style={styles.track}>
              <View style={styles.marker} />
              {index < events.length - 1 && <View style={styles.line} />}
            </View>
            <View style={styles.description}>
              <AppText variant="label">{t(`cases.events.${type}`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {joinDetails(
                  formatInstantDateTime(createdAt, timeZone),
                  formatUserName(actorName),
                )}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: spacing.md },
  // The offset centres the marker on the first line of text.
  track: { alignItems: 'center', top: 7 },
  marker: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  line: { flex: 1, width: 2, backgroundColor: tones.info.edge },
  description: { flex: 1, paddingBottom: spacing.sm },
});

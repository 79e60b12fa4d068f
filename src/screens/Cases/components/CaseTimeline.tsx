import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, TitledCard } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type {
  LabCaseDetail,
  LabCaseEvent,
} from '../../../services/api/generated';
import { colors, radii, spacing, tones } from '../../../styles';
import { formatInstantDateTime } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { formatUserName } from '../../../utils/userNames';

export function CaseTimeline({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const { events, customerId } = labCase;

  function describeEvent({ type, oldPrice, newPrice }: LabCaseEvent): string {
    const prices = {
      oldPrice: oldPrice && formatMoney(oldPrice, labCase),
      newPrice: newPrice && formatMoney(newPrice, labCase),
    };
    if (newPrice !== null) {
      return t(
        oldPrice === null
          ? 'cases.priceEvents.set'
          : 'cases.priceEvents.changed',
        prices,
      );
    }
    if (oldPrice !== null) {
      return t('cases.priceEvents.removed', prices);
    }
    return customerId && (type === 'received' || type === 'edited')
      ? t(`cases.customerEvents.${type}`)
      : t(`cases.events.${type}`);
  }

  return (
    <TitledCard title={t('cases.timeline')}>
      <View>
        {events.map((event, index) => (
          <View key={index} accessible style={styles.event}>
            <View style={styles.track}>
              <View style={styles.marker} />
              {index < events.length - 1 && <View style={styles.line} />}
            </View>
            <View style={styles.description}>
              <AppText variant="label">{describeEvent(event)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {joinDetails(
                  formatInstantDateTime(event.createdAt, timeZone),
                  formatUserName(event.actorName),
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

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../styles';
import { AppText, Divider, Icon, Row, StatusBadge } from '../common';
import type { HealthAlerts } from './healthAlerts';

const SECTIONS = [
  { name: 'allergies', icon: 'warning-outline', tone: 'danger' },
  { name: 'conditions', icon: 'pulse-outline', tone: 'warning' },
  { name: 'medications', icon: 'medkit-outline', tone: 'info' },
] as const;

type SectionName = (typeof SECTIONS)[number]['name'];

/** The allergies, conditions and medications, as the content of a card. */
export function HealthSummary({ healthFile }: { healthFile: HealthAlerts }) {
  const { t } = useTranslation();

  function getEmptyMessage(name: SectionName): string {
    if (name !== 'allergies') {
      return t('healthFile.noneRecorded');
    }
    return healthFile.allergies === null
      ? t('healthFile.notAsked')
      : t('healthFile.noneKnown');
  }

  return SECTIONS.map(({ name, icon, tone }, index) => (
    <Fragment key={name}>
      {index > 0 && <Divider />}
      <Row>
        <Icon name={icon} size={18} />
        <AppText role="heading" variant="value">
          {t(`healthFile.${name}`)}
        </AppText>
      </Row>
      {healthFile[name]?.length ? (
        <View style={styles.entries}>
          {healthFile[name].map(entry => (
            <View key={entry} style={layout.shrink}>
              <StatusBadge label={entry} tone={tone} />
            </View>
          ))}
        </View>
      ) : (
        <AppText color="textSecondary">{getEmptyMessage(name)}</AppText>
      )}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Appointment } from '../../services/api/generated';
import type { ColorName } from '../../styles/colors';
import { layout, spacing } from '../../styles/layout';
import { isTextLarge } from '../../styles/textStyles';
import { formatInstantTime } from '../../utils/dates';
import { getLanguage } from '../../utils/language/i18n';
import { joinDetails } from '../../utils/text';
import {
  AppText,
  Avatar,
  Button,
  Icon,
  NameText,
  Row,
  Touchable,
  type ButtonProps,
} from '../common';
import { formatVisitTime } from './appointmentText';

export interface VisitRowProps {
  visit: Appointment & { hasHealthAlert?: boolean };
  timeZone: string;
  /** What a screen reader says before the patient's name. */
  labelPrefix?: string;
  /** Shows the patient's initials in place of the start time. */
  hasAvatar?: boolean;
  /** Coloured text before `details`, which is never truncated. */
  highlight?: { text: string; color: ColorName };
  details: string;
  /** A button of its own, outside the area that `onPress` covers. */
  action?: ButtonProps | false;
  onPress(): void;
}

/** A two-line row of one day's visits. Put it in a ListCard, or in a list with `isDense`. */
export function VisitRow({
  visit,
  timeZone,
  labelPrefix,
  hasAvatar,
  highlight,
  details,
  action,
  onPress,
}: VisitRowProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Touchable
        aria-label={joinDetails(
          labelPrefix,
          visit.patientName,
          visit.hasHealthAlert && t('schedule.healthAlert'),
          formatVisitTime(visit, timeZone),
          highlight?.text,
          details,
        )}
        style={styles.content}
        onPress={onPress}
      >
        {hasAvatar ? (
          <Avatar name={visit.patientName} size={38} />
        ) : (
          <AppText
            variant="value"
            color="primary"
            style={getLanguage() === 'ar' && styles.arabicTime}
          >
            {formatInstantTime(visit.start, timeZone)}
          </AppText>
        )}
        <View style={layout.fill}>
          <Row style={styles.line}>
            <NameText variant="label" name={visit.patientName} />
            {visit.hasHealthAlert && (
              <Icon name="warning" size={14} color="danger" />
            )}
          </Row>
          <Row style={styles.line}>
            {highlight && (
              <AppText
                variant="badge"
                color={highlight.color}
                style={styles.highlight}
              >
                {highlight.text}
              </AppText>
            )}
            {highlight && (
              <AppText variant="caption" color="textSecondary">
                ·
              </AppText>
            )}
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={isTextLarge() ? 2 : 1}
              style={layout.shrink}
            >
              {details}
            </AppText>
          </Row>
        </View>
      </Touchable>
      {action && <Button isCompact {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.xs,
  },
  // Arabic times have no leading zero, so this keeps the names in one column.
  arabicTime: { minWidth: 56 },
  line: { gap: spacing.xs },
  highlight: { flexShrink: 0 },
});

import { useNavigation } from '@react-navigation/native';
import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import type { LabCase } from '../../services/api/generated';
import { colors } from '../../styles';
import {
  countDaysBetween,
  formatShortDate,
  getLocalDate,
  getToday,
} from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { DenseRow, Touchable, type DenseRowProps } from '../common';
import { formatPartnerName } from '../Partner/partnerNames';
import {
  formatCaseNumber,
  formatCasePatient,
  formatCaseSpecifics,
  formatCaseTitle,
} from './caseText';

type RowFigures = Pick<
  DenseRowProps,
  'value' | 'valueColor' | 'caption' | 'captionColor'
>;

function getDueCaption(dueDate: string, timeZone: string): RowFigures {
  const dayCount = countDaysBetween(getToday(timeZone), dueDate);
  if (dayCount < 0) {
    return {
      caption: i18n.t('cases.due.late', { count: -dayCount }),
      captionColor: 'danger',
    };
  }
  if (dayCount <= 1) {
    return {
      caption:
        dayCount === 0 ? i18n.t('common.today') : i18n.t('cases.due.nextDay'),
      captionColor: 'warning',
    };
  }
  return { caption: formatShortDate(dueDate, timeZone) };
}

function getFigures(
  labCase: LabCase,
  timeZone: string,
  isOnBoard: boolean,
): RowFigures {
  const { status, dueDate, deliveredAt, price } = labCase;
  const statusLabel = i18n.t(`cases.statuses.${status}`);
  if (status === 'cancelled') {
    return { value: statusLabel, valueColor: 'danger' };
  }
  if (!deliveredAt) {
    return {
      value: isOnBoard ? undefined : statusLabel,
      ...getDueCaption(dueDate, timeZone),
    };
  }
  return {
    value:
      price === null ? i18n.t('cases.price.none') : formatMoney(price, labCase),
    valueColor: price === null ? 'warning' : 'text',
    caption: isOnBoard
      ? formatShortDate(getLocalDate(deliveredAt, timeZone), timeZone)
      : statusLabel,
  };
}

interface CaseRowProps extends Pick<DenseRowProps, 'action'> {
  labCase: LabCase;
  /** Leaves out the status, which the board's column gives. */
  isOnBoard?: boolean;
  /** Makes the row a checkbox instead of a link to the case. */
  selection?: { isSelected: boolean; onToggle(): void };
}

export function CaseRow({
  labCase,
  isOnBoard = false,
  action,
  selection,
}: CaseRowProps) {
  const navigation = useNavigation();
  const { type, timeZone } = useOrganisation();
  const patient = formatCasePatient(labCase);
  const rowProps = {
    title:
      type === 'clinic'
        ? joinDetails(patient, formatPartnerName(labCase.providerName))
        : joinDetails(formatPartnerName(labCase.clinicName), patient),
    subtitle: joinDetails(
      formatCaseNumber(labCase.number),
      formatCaseTitle(labCase),
      formatCaseSpecifics(labCase),
    ),
    ...getFigures(labCase, timeZone, isOnBoard),
  };

  if (selection) {
    const checkbox = (
      <View aria-hidden style={styles.checkbox}>
        <Checkbox value={selection.isSelected} color={colors.primary} />
      </View>
    );
    return (
      <Touchable
        role="checkbox"
        aria-checked={selection.isSelected}
        onPress={selection.onToggle}
      >
        <DenseRow {...rowProps} leading={checkbox} />
      </Touchable>
    );
  }
  return (
    <DenseRow
      {...rowProps}
      action={action}
      onPress={() => navigation.navigate('CaseDetail', { caseId: labCase.id })}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: { pointerEvents: 'none' },
});

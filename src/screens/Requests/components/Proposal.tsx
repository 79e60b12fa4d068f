import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Row } from '../../../components/common';
import type { BookingRequest } from '../../../services/api/generated';
import { getToneStyle, layout, spacing } from '../../../styles';
import { formatInstantDateTime, getLocalDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

interface ProposalProps {
  request: BookingRequest;
  timeZone: string;
  onChangeTime?(): void;
}

function matchesPreference(
  {
    proposedSlot,
    preferredDate,
    preferredStart,
    dentistUserId,
  }: BookingRequest,
  timeZone: string,
): boolean {
  if (proposedSlot === null) {
    return false;
  }
  if (dentistUserId !== null && dentistUserId !== proposedSlot.dentistUserId) {
    return false;
  }
  return preferredStart === null
    ? getLocalDate(proposedSlot.start, timeZone) === preferredDate
    : proposedSlot.start === preferredStart;
}

export function Proposal({ request, timeZone, onChangeTime }: ProposalProps) {
  const { t } = useTranslation();
  const slot = request.proposedSlot;
  const isPreferred = matchesPreference(request, timeZone);
  return (
    <Row style={[styles.box, getToneStyle(isPreferred ? 'info' : 'warning')]}>
      {slot ? (
        <View style={layout.fill}>
          <AppText variant="caption" color="textSecondary">
            {isPreferred
              ? t('requests.proposal')
              : t('requests.differentProposal')}
          </AppText>
          <AppText variant="heading">
            {formatInstantDateTime(slot.start, timeZone)}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {joinDetails(
              t(
                request.companions.length > 0
                  ? 'requests.durationEach'
                  : 'requests.duration',
                { minutes: slot.durationMin },
              ),
              slot.dentistName,
            )}
          </AppText>
        </View>
      ) : (
        <AppText style={layout.fill}>{t('requests.noProposal')}</AppText>
      )}
      {onChangeTime && (
        <Button
          variant="text"
          label={t('requests.changeTime')}
          onPress={onChangeTime}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.sm, paddingStart: spacing.md, gap: 0 },
});

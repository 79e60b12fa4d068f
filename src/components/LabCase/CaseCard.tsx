import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import type { LabCase } from '../../services/api/generated';
import { layout, spacing } from '../../styles';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import {
  AppText,
  Card,
  CardLink,
  Divider,
  Icon,
  InfoRow,
  Row,
  type IconName,
} from '../common';
import { formatPartnerName } from '../Partner/partnerNames';
import { CaseDueBadge, CaseStatusBadge } from './CaseBadges';
import { isCaseOpen } from './caseStatuses';
import {
  formatCaseNumber,
  formatCasePatient,
  formatCaseSpecifics,
  formatCaseTitle,
} from './caseText';

function IconCount({
  icon,
  label,
  count,
}: {
  icon: IconName;
  label: string;
  count: number;
}) {
  if (count === 0) {
    return null;
  }
  return (
    <Row aria-label={`${label}: ${count}`} style={styles.count}>
      <Icon name={icon} size={18} />
      <AppText variant="caption" color="textSecondary">
        {count}
      </AppText>
    </Row>
  );
}

interface CaseCardProps extends PropsWithChildren {
  labCase: LabCase;
  /** Leaves out the status, which the board's column gives. */
  isOnBoard?: boolean;
}

/** `children` are actions, shown below the part that opens the case. */
export function CaseCard({ labCase, isOnBoard, children }: CaseCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClinic = useOrganisation().id === labCase.clinicId;
  const { status, price } = labCase;
  return (
    <Card>
      <CardLink
        onPress={() =>
          navigation.navigate('CaseDetail', { caseId: labCase.id })
        }
      >
        <Row>
          <View style={layout.fill}>
            <AppText variant="heading">{formatCaseTitle(labCase)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {joinDetails(
                formatPartnerName(
                  isClinic ? labCase.providerName : labCase.clinicName,
                ),
                formatCaseNumber(labCase.number),
              )}
            </AppText>
          </View>
          <View style={styles.badges}>
            {!isOnBoard && isCaseOpen(status) && (
              <CaseStatusBadge status={status} />
            )}
            <CaseDueBadge labCase={labCase} />
          </View>
        </Row>
        <Divider />
        <Row>
          <AppText variant="caption" color="textSecondary" style={layout.fill}>
            {joinDetails(
              formatCasePatient(labCase),
              formatCaseSpecifics(labCase),
            )}
          </AppText>
          <IconCount
            icon="attach-outline"
            label={t('cases.attachments')}
            count={labCase.fileCount}
          />
          <IconCount
            icon="chatbubble-outline"
            label={t('cases.comments.title')}
            count={labCase.commentCount}
          />
        </Row>
        {status === 'delivered' && (
          <InfoRow
            label={t('common.price')}
            value={
              price === null
                ? t('cases.price.notSet')
                : formatMoney(price, labCase)
            }
            valueColor={price === null ? 'warning' : 'text'}
          />
        )}
      </CardLink>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '50%' },
  count: { gap: spacing.xs },
});

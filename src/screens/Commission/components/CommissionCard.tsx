import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Card,
  Divider,
  ListRow,
} from '../../../components/common';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import {
  CommissionBreakdown,
  type CommissionBreakdownProps,
} from './CommissionBreakdown';
import { formatTerms } from './commissionText';

interface CommissionCardProps extends CommissionBreakdownProps {
  /** The dentist's name for an owner, and the clinic's for a dentist. */
  name: string;
  onPress?(): void;
}

export function CommissionCard({
  name,
  onPress,
  ...breakdownProps
}: CommissionCardProps) {
  const { t } = useTranslation();
  const { viewer, figures } = breakdownProps;
  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={joinDetails(
          formatTerms(figures.terms),
          !figures.isMember && t(`commission.${viewer}.hasLeft`),
        )}
        hasChevron={onPress !== undefined}
      />
      <Divider />
      <CommissionBreakdown {...breakdownProps} />
      {figures.pendingCostMonth && (
        <AppText variant="caption" color="warning">
          {t('commission.pendingCost', {
            month: formatDate(figures.pendingCostMonth, 'month'),
          })}
        </AppText>
      )}
    </Card>
  );
}

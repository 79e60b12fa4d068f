import { useTranslation } from 'react-i18next';
import { AppText, Card, Divider, InfoRow } from '../../../components/common';
import { GroupBuySummary } from '../../../components/GroupBuy/GroupBuySummary';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { GroupBuy } from '../../../services/api/generated';
import { formatInstantDateTime } from '../../../utils/dates';

export function GroupBuyTerms({ groupBuy }: { groupBuy: GroupBuy }) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const { status, deadline, minQty, joinedQty } = groupBuy;
  // Only its store's deletion makes a group buy fail at or above its minimum.
  const hasStoreLeft = status === 'failed' && joinedQty >= minQty;

  return (
    <Card>
      <GroupBuySummary groupBuy={groupBuy} />
      <Divider />
      {status === 'open' && (
        <InfoRow
          icon="flag-outline"
          label={t('groupBuys.missingQty')}
          value={String(minQty - joinedQty)}
        />
      )}
      <InfoRow
        icon="time-outline"
        label={t('groupBuys.deadline')}
        value={formatInstantDateTime(deadline, timeZone)}
      />
      <AppText variant="caption" color="textSecondary">
        {hasStoreLeft
          ? t('groupBuys.storeLeftHint')
          : t(`groupBuys.statusHints.${status}`)}
      </AppText>
    </Card>
  );
}

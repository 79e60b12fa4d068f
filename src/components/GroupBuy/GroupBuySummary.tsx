import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import type { GroupBuy, GroupBuyStatus } from '../../services/api/generated';
import { useNow } from '../../shared/hooks/useNow';
import type { Tone } from '../../styles';
import { formatAmount, formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import {
  AppText,
  Divider,
  ListRow,
  ProgressBar,
  Row,
  StatusBadge,
} from '../common';
import { formatPartnerName } from '../Partner/partnerNames';
import { ProductPhoto } from '../Product/ProductPhoto';
import { formatTimeLeft, getSaving } from './groupBuyState';

const GROUP_BUY_TONES: Record<GroupBuyStatus, Tone> = {
  open: 'info',
  reached: 'success',
  closed: 'neutral',
  failed: 'danger',
};

/** The content of a card: the product, its price and saving, the progress and the time left. */
export function GroupBuySummary({ groupBuy }: { groupBuy: GroupBuy }) {
  const { t } = useTranslation();
  const { type, timeZone } = useOrganisation();
  const now = useNow();
  const { status, listPrice, joinedQty, minQty } = groupBuy;
  const saving = getSaving(groupBuy);
  const progress = t('groupBuys.progress', { joinedQty, minQty });
  return (
    <>
      <ListRow
        leading={<ProductPhoto fileId={groupBuy.photoFileId} />}
        title={groupBuy.productName}
        subtitle={
          type === 'store' ? undefined : formatPartnerName(groupBuy.storeName)
        }
        trailing={
          <StatusBadge
            label={t(`groupBuys.statuses.${status}`)}
            tone={GROUP_BUY_TONES[status]}
          />
        }
      />
      <Divider />
      <Row style={styles.spread}>
        <Row style={styles.prices}>
          <AppText variant="title" color="primary">
            {formatMoney(groupBuy.unitPrice, groupBuy)}
          </AppText>
          {saving && listPrice !== null && (
            <AppText
              aria-hidden
              variant="caption"
              color="textSecondary"
              style={styles.listPrice}
            >
              {formatAmount(listPrice, groupBuy)}
            </AppText>
          )}
        </Row>
        {saving && (
          <AppText variant="value" color="success">
            {t('groupBuys.saving', { percent: saving.percent })}
          </AppText>
        )}
      </Row>
      <ProgressBar label={progress} fraction={joinedQty / minQty} />
      <Row style={styles.spread}>
        <AppText variant="badge">
          {joinDetails(
            progress,
            joinedQty > 0 &&
              t('groupBuys.clinicCount', { count: groupBuy.clinicCount }),
          )}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatTimeLeft(groupBuy, now, timeZone)}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  prices: { flexShrink: 1, flexWrap: 'wrap', rowGap: 0 },
  listPrice: { textDecorationLine: 'line-through' },
});

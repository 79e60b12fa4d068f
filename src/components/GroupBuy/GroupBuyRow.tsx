import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { GroupBuy, GroupBuyStatus } from '../../services/api/generated';
import { useNow } from '../../shared/hooks/useNow';
import type { ColorName } from '../../styles';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { DenseRow } from '../common';
import { formatPartnerName } from '../Partner/partnerNames';
import { ProductPhoto } from '../Product/ProductPhoto';
import { formatTimeLeft } from './groupBuyState';

const STATUS_COLORS: Record<GroupBuyStatus, ColorName> = {
  open: 'primary',
  reached: 'success',
  closed: 'textSecondary',
  failed: 'danger',
};

export function GroupBuyRow({ groupBuy }: { groupBuy: GroupBuy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, timeZone } = useOrganisation();
  const now = useNow();
  const { status, joinedQty, minQty, ownQty } = groupBuy;
  return (
    <DenseRow
      leading={<ProductPhoto fileId={groupBuy.photoFileId} size={40} />}
      title={groupBuy.productName}
      subtitle={joinDetails(
        ownQty !== null && t('groupBuys.joinedWith', { qty: ownQty }),
        formatTimeLeft(groupBuy, now, timeZone),
        type !== 'store' && formatPartnerName(groupBuy.storeName),
      )}
      value={formatMoney(groupBuy.unitPrice, groupBuy)}
      caption={
        status === 'open'
          ? t('groupBuys.progress', { joinedQty, minQty })
          : t(`groupBuys.statuses.${status}`)
      }
      captionColor={STATUS_COLORS[status]}
      onPress={() =>
        navigation.navigate('GroupBuyDetail', { groupBuyId: groupBuy.id })
      }
    />
  );
}

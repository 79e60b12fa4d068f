import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import { isGroupBuyActive } from '../../../components/GroupBuy/groupBuyState';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useDeleteGroupBuyMutation,
  useWithdrawFromGroupBuyMutation,
  type GroupBuy,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useNow } from '../../../shared/hooks/useNow';
import { useGroupBuyClosing } from './useGroupBuyClosing';

export function GroupBuyMenu({ groupBuy }: { groupBuy: GroupBuy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const confirmDeletion = useDeletion();
  const closing = useGroupBuyClosing(groupBuy);
  const [deleteGroupBuy] = useDeleteGroupBuyMutation();
  const [withdraw] = useWithdrawFromGroupBuyMutation();
  const { id, status, productName: name, allowedActions } = groupBuy;
  const args = { organisationId: useOrganisation().id, id };
  const isActive = isGroupBuyActive(groupBuy, useNow());
  const canWithdraw = isActive && allowedActions.includes('withdraw');
  const canDelete = allowedActions.includes('delete');
  const canEndWithoutOrders =
    allowedActions.includes('close') && status === 'open' && !canDelete;

  function handleWithdraw() {
    return runAction({
      confirmation: {
        title: t('groupBuys.withdrawTitle'),
        message: t('groupBuys.withdrawMessage', { name }),
        confirmLabel: t('groupBuys.withdraw'),
        isDestructive: true,
      },
      run: () => withdraw(args).unwrap(),
      successMessage: t('groupBuys.withdrawn'),
    });
  }

  function handleDelete() {
    return confirmDeletion({
      title: t('groupBuys.deleteTitle'),
      message: t('groupBuys.deleteMessage', { name }),
      run: () => deleteGroupBuy(args).unwrap().then(navigation.goBack),
      successMessage: t('groupBuys.deleted'),
    });
  }

  return (
    <MenuButton
      title={name}
      items={[
        canWithdraw && {
          icon: 'exit-outline',
          title: t('groupBuys.withdraw'),
          isDestructive: true,
          onPress: handleWithdraw,
        },
        canEndWithoutOrders && {
          icon: 'close-circle-outline',
          title: closing.label,
          isDestructive: true,
          onPress: closing.confirmClosing,
        },
        canDelete && {
          icon: 'trash-outline',
          title: t('common.delete'),
          isDestructive: true,
          onPress: handleDelete,
        },
      ]}
    />
  );
}

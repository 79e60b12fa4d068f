import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '../../../components/common';
import type { GroupBuy } from '../../../services/api/generated';
import { useGroupBuyClosing } from './useGroupBuyClosing';

/** Edit until a clinic joins, and Close once the minimum is reached. */
export function StoreGroupBuyActions({ groupBuy }: { groupBuy: GroupBuy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label, confirmClosing } = useGroupBuyClosing(groupBuy);
  const { id: groupBuyId, status, allowedActions } = groupBuy;

  if (allowedActions.includes('edit')) {
    return (
      <ActionBar>
        <Button
          label={t('common.edit')}
          onPress={() => navigation.navigate('GroupBuyForm', { groupBuyId })}
        />
      </ActionBar>
    );
  }
  if (allowedActions.includes('close') && status === 'reached') {
    return (
      <ActionBar>
        <Button label={label} onPress={confirmClosing} />
      </ActionBar>
    );
  }
  return null;
}

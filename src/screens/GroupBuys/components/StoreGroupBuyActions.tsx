import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Columns } from '../../../components/common';
import {
  useCloseGroupBuyMutation,
  useDeleteGroupBuyMutation,
  type GroupBuy,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDeletion } from '../../../shared/hooks/useDeletion';

/** Edit and Delete until a clinic joins; from then on, the store can only close the group buy. */
export function StoreGroupBuyActions({ groupBuy }: { groupBuy: GroupBuy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const confirmDeletion = useDeletion();
  const [closeGroupBuy] = useCloseGroupBuyMutation();
  const [deleteGroupBuy] = useDeleteGroupBuyMutation();
  const { productName: name, version, allowedActions } = groupBuy;
  const args = { organisationId: groupBuy.storeId, id: groupBuy.id };

  function handleDelete() {
    return confirmDeletion({
      title: t('groupBuys.deleteTitle'),
      message: t('groupBuys.deleteMessage', { name }),
      run: () => deleteGroupBuy(args).unwrap().then(navigation.goBack),
      successMessage: t('groupBuys.deleted'),
    });
  }

  if (allowedActions.includes('delete')) {
    return (
      <ActionBar>
        <Columns>
          <Button
            variant="outline"
            label={t('common.delete')}
            onPress={handleDelete}
          />
          {allowedActions.includes('edit') && (
            <Button
              label={t('common.edit')}
              onPress={() =>
                navigation.navigate('GroupBuyForm', { groupBuyId: groupBuy.id })
              }
            />
          )}
        </Columns>
      </ActionBar>
    );
  }
  if (!allowedActions.includes('close')) {
    return null;
  }
  const status = groupBuy.status === 'reached' ? 'reached' : 'open';
  const label = t(`groupBuys.closing.${status}.action`);
  const closeAction = {
    confirmation: {
      title: t('groupBuys.closing.title'),
      message: t(`groupBuys.closing.${status}.message`, { name }),
      confirmLabel: label,
      isDestructive: status === 'open',
    },
    run: () => closeGroupBuy({ ...args, body: { version } }).unwrap(),
    successMessage: t('groupBuys.closing.done'),
  };

  return (
    <ActionBar>
      <Button
        variant={status === 'open' ? 'outline' : 'primary'}
        label={label}
        onPress={() => runAction(closeAction)}
      />
    </ActionBar>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Card,
  Columns,
  InfoRow,
  ScrollContent,
} from '../../../components/common';
import { isGroupBuyActive } from '../../../components/GroupBuy/groupBuyState';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useWithdrawFromGroupBuyMutation,
  type GroupBuy,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useNow } from '../../../shared/hooks/useNow';
import { GroupBuyTerms } from './GroupBuyTerms';
import { JoinSheet } from './JoinSheet';
import { JoinTotals } from './JoinTotals';

interface ClinicGroupBuyProps {
  groupBuy: GroupBuy;
  onRefresh(): Promise<unknown>;
}

export function ClinicGroupBuy({ groupBuy, onRefresh }: ClinicGroupBuyProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const organisationId = useOrganisation().id;
  const joinSheet = useDisclosure();
  const [withdraw] = useWithdrawFromGroupBuyMutation();
  const { id, status, productName: name, ownQty, ownOrderId } = groupBuy;
  // The deadline can pass while the screen is open.
  const allowedActions = isGroupBuyActive(groupBuy, useNow())
    ? groupBuy.allowedActions
    : [];

  function handleWithdraw() {
    return runAction({
      confirmation: {
        title: t('groupBuys.withdrawTitle'),
        message: t('groupBuys.withdrawMessage', { name }),
        confirmLabel: t('groupBuys.withdraw'),
        isDestructive: true,
      },
      run: () => withdraw({ organisationId, id }).unwrap(),
      successMessage: t('groupBuys.withdrawn'),
    });
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <GroupBuyTerms groupBuy={groupBuy} />
        {ownQty !== null && (
          <Card>
            <InfoRow
              icon="checkmark-circle-outline"
              label={t('groupBuys.ownQty')}
              value={String(ownQty)}
            />
            {status !== 'failed' && (
              <JoinTotals groupBuy={groupBuy} qty={ownQty} />
            )}
            {allowedActions.includes('changeQty') && (
              <Columns>
                <Button
                  variant="outline"
                  label={t('groupBuys.withdraw')}
                  onPress={handleWithdraw}
                />
                <Button
                  label={t('groupBuys.changeQty')}
                  onPress={joinSheet.open}
                />
              </Columns>
            )}
            {ownOrderId !== null && (
              <Button
                label={t('groupBuys.viewOrder')}
                onPress={() =>
                  navigation.navigate('OrderDetail', { orderId: ownOrderId })
                }
              />
            )}
          </Card>
        )}
      </ScrollContent>
      {allowedActions.includes('join') && (
        <ActionBar>
          <Button label={t('groupBuys.join')} onPress={joinSheet.open} />
        </ActionBar>
      )}
      {joinSheet.isOpen && (
        <JoinSheet groupBuy={groupBuy} onClose={joinSheet.close} />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Card,
  InfoRow,
  ScrollContent,
} from '../../../components/common';
import { isGroupBuyActive } from '../../../components/GroupBuy/groupBuyState';
import type { GroupBuy } from '../../../services/api/generated';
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
  const joinSheet = useDisclosure();
  const { status, ownQty, ownOrderId } = groupBuy;
  // The deadline can pass while the screen is open.
  const allowedActions = isGroupBuyActive(groupBuy, useNow())
    ? groupBuy.allowedActions
    : [];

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
          </Card>
        )}
      </ScrollContent>
      {allowedActions.includes('join') && (
        <ActionBar>
          <Button label={t('groupBuys.join')} onPress={joinSheet.open} />
        </ActionBar>
      )}
      {allowedActions.includes('changeQty') && (
        <ActionBar>
          <Button label={t('groupBuys.changeQty')} onPress={joinSheet.open} />
        </ActionBar>
      )}
      {ownOrderId !== null && (
        <ActionBar>
          <Button
            label={t('groupBuys.viewOrder')}
            onPress={() =>
              navigation.navigate('OrderDetail', { orderId: ownOrderId })
            }
          />
        </ActionBar>
      )}
      {joinSheet.isOpen && (
        <JoinSheet groupBuy={groupBuy} onClose={joinSheet.close} />
      )}
    </>
  );
}

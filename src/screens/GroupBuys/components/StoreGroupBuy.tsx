import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  DenseRow,
  PagedList,
  SectionTitle,
} from '../../../components/common';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { GroupBuy, GroupBuyJoin } from '../../../services/api/generated';
import type { PagedQuery } from '../../../services/api/usePagedQuery';
import { spacing } from '../../../styles';
import { formatInstantDate } from '../../../utils/dates';
import { GroupBuyTerms } from './GroupBuyTerms';
import { StoreGroupBuyActions } from './StoreGroupBuyActions';

function JoinRow({ join }: { join: GroupBuyJoin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const { qty, orderId } = join;
  const clinicName = formatPartnerName(join.clinicName);
  return (
    <DenseRow
      leading={<Avatar name={clinicName} size={38} />}
      title={clinicName}
      subtitle={formatInstantDate(join.joinedAt, timeZone)}
      value={t('orders.times', { qty })}
      onPress={
        orderId
          ? () => navigation.navigate('OrderDetail', { orderId })
          : undefined
      }
    />
  );
}

interface StoreGroupBuyProps {
  groupBuy: GroupBuy;
  joins: PagedQuery<GroupBuyJoin>;
  onRefresh(): Promise<unknown>;
}

export function StoreGroupBuy({
  groupBuy,
  joins,
  onRefresh,
}: StoreGroupBuyProps) {
  const { t } = useTranslation();

  return (
    <>
      <PagedList
        query={{
          ...joins,
          refetch: () => Promise.all([joins.refetch(), onRefresh()]),
        }}
        header={
          <View style={styles.header}>
            <GroupBuyTerms groupBuy={groupBuy} />
            {groupBuy.clinicCount > 0 && (
              <SectionTitle title={t('groupBuys.joinedClinics')} />
            )}
          </View>
        }
        isDense
        renderItem={join => <JoinRow join={join} />}
        emptyState={{
          icon: 'people-outline',
          message: t('groupBuys.empty.joins'),
        }}
      />
      <StoreGroupBuyActions groupBuy={groupBuy} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});

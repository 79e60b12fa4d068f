import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, SegmentedControl, Toolbar } from '../../components/common';
import { OrderRow } from '../../components/Order/OrderRow';
import { PublishPrompt } from '../../components/Organisation/PublishPrompt';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation } from '../../contexts/SessionContext';
import { useGetOrderCountsQuery } from '../../services/api/generated';
import { useListOrdersPages } from '../../services/api/generatedPages';
import { NextStepButton } from './components/NextStepButton';
import { findNextOrderStatus } from './components/orderSteps';

const OPEN_STATUSES = ['new', 'confirmed', 'shipped'] as const;

type Segment = (typeof OPEN_STATUSES)[number] | 'all';

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisationId = useOrganisation().id;
  const [segment, setSegment] = useState<Segment>('new');
  const counts = useGetOrderCountsQuery({ organisationId });
  const orders = useListOrdersPages({
    organisationId,
    status: segment === 'all' ? undefined : segment,
  });
  const statusOptions = OPEN_STATUSES.map(value => {
    const label = t(`orders.statuses.${value}`);
    const count = counts.data?.[value];
    return { value, label: count ? `${label} ${count}` : label };
  });

  return (
    <TabScreen title={t('navigation.tabs.Orders')}>
      <PublishPrompt />
      <Toolbar>
        <SegmentedControl<Segment>
          options={[...statusOptions, { value: 'all', label: t('common.all') }]}
          value={segment}
          onChange={setSegment}
        />
      </Toolbar>
      <PagedList
        query={{
          ...orders,
          refetch: () => Promise.all([orders.refetch(), counts.refetch()]),
        }}
        isDense
        renderItem={order => (
          <OrderRow
            order={order}
            action={
              findNextOrderStatus(order) && (
                <NextStepButton order={order} isIconOnly />
              )
            }
          />
        )}
        mainAction={{
          label: t('orders.new'),
          onPress: () => navigation.navigate('CustomerOrder'),
        }}
        emptyState={{
          icon: 'receipt-outline',
          message: t(`orders.empty.${segment}`),
          secondaryAction: (segment === 'new' || segment === 'all') && {
            label: t('orders.manageProducts'),
            onPress: () => navigation.navigate('Home', { screen: 'Products' }),
          },
        }}
      />
    </TabScreen>
  );
}

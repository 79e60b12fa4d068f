import { useTranslation } from 'react-i18next';
import { MyRequestRow } from '../../components/BookingRequest/MyRequestRow';
import { PagedList, Screen } from '../../components/common';
import type { RootScreenProps } from '../../routes/types';
import { useListMyBookingRequestsPages } from '../../services/api/generatedPages';

export function MyRequestsScreen({
  navigation,
}: RootScreenProps<'MyRequests'>) {
  const { t } = useTranslation();
  const requestsQuery = useListMyBookingRequestsPages({});
  return (
    <Screen title={t('patientView.myRequests')}>
      <PagedList
        query={requestsQuery}
        isDense
        renderItem={request => <MyRequestRow request={request} />}
        emptyState={{
          icon: 'file-tray-outline',
          message: t('patientView.noRequests'),
          action: {
            label: t('patientView.requestVisit'),
            onPress: () => navigation.popTo('Home', { screen: 'BookAgain' }),
          },
        }}
      />
    </Screen>
  );
}

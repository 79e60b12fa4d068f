import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, QueryView } from '../../../components/common';
import { NoClinicState } from '../../../components/PatientLink/NoClinicState';
import type { PatientLink } from '../../../services/api/generated';
import type { QueryResult } from '../../../services/api/queryStatus';

export function NoVisitCard({
  linksQuery,
}: {
  linksQuery: QueryResult<{ items: PatientLink[] }>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <QueryView query={linksQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <NoClinicState message={t('patientView.noClinic')} />
          ) : (
            <EmptyState
              icon="calendar-outline"
              message={t('patientView.noVisits')}
              action={{
                label: t('patientView.requestVisit'),
                onPress: () =>
                  navigation.navigate('Home', { screen: 'BookAgain' }),
              }}
            />
          )
        }
      </QueryView>
    </Card>
  );
}

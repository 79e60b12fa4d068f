import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, QueryView } from '../../../components/common';
import { NoClinicState } from '../../../components/PatientLink/NoClinicState';
import { useListPatientLinksQuery } from '../../../services/api/generated';

export function NoVisitCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linksQuery = useListPatientLinksQuery();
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

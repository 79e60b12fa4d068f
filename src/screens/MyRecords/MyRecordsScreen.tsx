import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { NoClinicState } from '../../components/PatientLink/NoClinicState';
import type { RootScreenProps } from '../../routes/types';
import {
  useListPatientLinksQuery,
  type PatientLink,
} from '../../services/api/generated';

export function MyRecordsScreen({ navigation }: RootScreenProps<'MyRecords'>) {
  const { t } = useTranslation();
  const linksQuery = useListPatientLinksQuery();

  function renderLink({ id, patientName, clinic }: PatientLink) {
    return (
      <ListRow
        key={id}
        leading={<Avatar name={patientName} />}
        title={patientName}
        subtitle={clinic.name}
        hasChevron
        onPress={() => navigation.navigate('MyRecord', { linkId: id })}
      />
    );
  }

  return (
    <Screen
      title={t('patientView.myRecords')}
      subtitle={t('patientView.recordsHint')}
    >
      <QueryView query={linksQuery}>
        {({ items }) => (
          <ScrollContent onRefresh={linksQuery.refetch}>
            {items.length > 0 ? (
              <ListCard>{items.map(renderLink)}</ListCard>
            ) : (
              <NoClinicState message={t('patientView.noClinic')} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

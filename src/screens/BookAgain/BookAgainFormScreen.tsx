import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen, QueryView, Screen } from '../../components/common';
import { NoClinicState } from '../../components/PatientLink/NoClinicState';
import type { RootScreenProps } from '../../routes/types';
import {
  useListRebookableClinicsQuery,
  type PatientClinic,
} from '../../services/api/generated';
import { BookAgainFields } from './components/BookAgainFields';
import { useBookAgainForm } from './components/useBookAgainForm';

function ClinicForm({ clinic }: { clinic: PatientClinic }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useBookAgainForm(clinic.id, navigation.goBack);
  return (
    <FormScreen
      title={t('navigation.tabs.BookAgain')}
      form={form}
      submitLabel={t('patientView.sendRequest')}
    >
      <BookAgainFields form={form} clinics={[clinic]} />
    </FormScreen>
  );
}

/** Book Again for one clinic, opened from a visit or from Explore. */
export function BookAgainFormScreen({
  route,
}: RootScreenProps<'BookAgainForm'>) {
  const { t } = useTranslation();
  const clinicsQuery = useListRebookableClinicsQuery();
  const clinic = clinicsQuery.data?.items.find(
    ({ id }) => id === route.params.clinicId,
  );

  if (clinic) {
    return <ClinicForm clinic={clinic} />;
  }
  return (
    <Screen title={t('navigation.tabs.BookAgain')}>
      <QueryView query={clinicsQuery}>
        {() => <NoClinicState message={t('patientView.notVisitedYet')} />}
      </QueryView>
    </Screen>
  );
}

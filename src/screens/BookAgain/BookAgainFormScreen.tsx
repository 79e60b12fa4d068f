import { useTranslation } from 'react-i18next';
import { AppText, FormScreen, LoadingScreen } from '../../components/common';
import { SELF } from '../../components/Family/familyMembers';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetBookableClinicQuery,
  useListDependantsQuery,
  type BookableClinic,
  type Dependant,
} from '../../services/api/generated';
import type { QueryResult } from '../../services/api/queryStatus';
import { BookAgainFields } from './components/BookAgainFields';
import { useBookAgainForm } from './components/useBookAgainForm';

type Props = RootScreenProps<'BookAgainForm'>;

interface ClinicFormProps extends Props {
  clinic: BookableClinic;
  dependantsQuery: QueryResult<{ items: Dependant[] }>;
}

function ClinicForm({
  clinic,
  dependantsQuery,
  navigation,
  route,
}: ClinicFormProps) {
  const { t } = useTranslation();
  const { dependantIds = [] } = route.params;
  const form = useBookAgainForm(
    { clinicId: clinic.id, familyMembers: dependantIds.map(id => id ?? SELF) },
    clinic.isFirstVisit
      ? () => navigation.popTo('Home', { screen: 'MyVisit' })
      : navigation.goBack,
  );
  return (
    <FormScreen
      title={
        clinic.isFirstVisit
          ? t('patientView.requestVisit')
          : t('navigation.tabs.BookAgain')
      }
      form={form}
      submitLabel={t('patientView.sendRequest')}
    >
      <BookAgainFields
        form={form}
        clinics={[clinic]}
        dependantsQuery={dependantsQuery}
      />
      {clinic.isFirstVisit && (
        <AppText variant="caption" color="textSecondary">
          {t('patientView.firstVisitPrivacy', { clinicName: clinic.name })}
        </AppText>
      )}
    </FormScreen>
  );
}

/** A request to one clinic, opened from a visit, from an earlier request or from Explore. */
export function BookAgainFormScreen(props: Props) {
  const { t } = useTranslation();
  const clinicQuery = useGetBookableClinicQuery({
    id: props.route.params.clinicId,
  });
  const dependantsQuery = useListDependantsQuery();
  return clinicQuery.currentData ? (
    <ClinicForm
      {...props}
      clinic={clinicQuery.currentData}
      dependantsQuery={dependantsQuery}
    />
  ) : (
    <LoadingScreen title={t('patientView.requestVisit')} query={clinicQuery} />
  );
}

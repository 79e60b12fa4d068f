import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  FormActions,
  IconButton,
  QueryView,
  ScrollContent,
} from '../../components/common';
import { NoClinicState } from '../../components/PatientLink/NoClinicState';
import { TabScreen } from '../../components/Workspace/TabScreen';
import {
  useListDependantsQuery,
  useListRebookableClinicsQuery,
  type Dependant,
  type PatientClinic,
} from '../../services/api/generated';
import type { QueryResult } from '../../services/api/queryStatus';
import { BookAgainFields } from './components/BookAgainFields';
import { useBookAgainForm } from './components/useBookAgainForm';

interface BookAgainFormProps {
  clinics: PatientClinic[];
  dependantsQuery: QueryResult<{ items: Dependant[] }>;
}

function BookAgainForm({ clinics, dependantsQuery }: BookAgainFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useBookAgainForm(
    { clinicId: clinics[0]?.id ?? '', familyMembers: [] },
    () => navigation.navigate('Home', { screen: 'MyVisit' }),
  );
  return (
    <>
      <ScrollContent>
        <BookAgainFields
          form={form}
          clinics={clinics}
          dependantsQuery={dependantsQuery}
        />
      </ScrollContent>
      <ActionBar>
        <FormActions
          form={form}
          submitLabel={t('patientView.sendRequest')}
          isLongForm
        />
      </ActionBar>
    </>
  );
}

export function BookAgainScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clinicsQuery = useListRebookableClinicsQuery();
  const dependantsQuery = useListDependantsQuery();
  return (
    <TabScreen
      title={t('navigation.tabs.BookAgain')}
      actions={
        <IconButton
          icon="file-tray-outline"
          color="text"
          label={t('patientView.myRequests')}
          onPress={() => navigation.navigate('MyRequests')}
        />
      }
    >
      <QueryView query={clinicsQuery}>
        {({ items }) =>
          items.length > 0 ? (
            <BookAgainForm clinics={items} dependantsQuery={dependantsQuery} />
          ) : (
            <NoClinicState message={t('patientView.notVisitedYet')} />
          )
        }
      </QueryView>
    </TabScreen>
  );
}

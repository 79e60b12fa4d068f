import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useListLabCasesQuery } from '../../services/api/generated';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Banner, InlineQueryView } from '../common';
import { formatCaseTitle } from './caseText';

/** Shows a banner for each of the patient's lab cases that is not delivered yet. */
export function OpenLabWorkBanner({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const casesQuery = useListLabCasesQuery({
    organisationId: useOrganisation().id,
    patientId,
    kind: 'lab_case',
    status: 'undelivered',
  });
  return (
    <InlineQueryView
      query={casesQuery}
      errorMessage={t('cases.openLabWorkUnavailable')}
    >
      {({ items }) =>
        items.map(labCase => (
          <Banner
            key={labCase.id}
            tone="warning"
            icon="flask-outline"
            message={t('cases.openLabWork', {
              details: joinDetails(
                formatCaseTitle(labCase),
                t(`cases.statuses.${labCase.status}`),
                t('cases.due.later', {
                  date: formatDate(labCase.dueDate, 'dayAndMonth'),
                }),
              ),
            })}
            action={{
              label: t('cases.view'),
              onPress: () =>
                navigation.navigate('CaseDetail', { caseId: labCase.id }),
            }}
          />
        ))
      }
    </InlineQueryView>
  );
}

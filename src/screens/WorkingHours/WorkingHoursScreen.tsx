import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  QueryView,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../components/common';
import { WeeklyHours } from '../../components/WorkingHours/WeeklyHours';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import { useGetWorkingHoursQuery } from '../../services/api/generated';
import { DaysOffSection } from './components/DaysOffSection';
import { DentistHoursSection } from './components/DentistHoursSection';

export function WorkingHoursScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: organisationId, name, type, country } = useOrganisation();
  const canEdit = usePermission('operations.manage');
  const hoursQuery = useGetWorkingHoursQuery({ organisationId });
  return (
    <Screen title={t('workingHours.title')} subtitle={name}>
      <QueryView query={hoursQuery}>
        {hours => (
          <ScrollContent onRefresh={hoursQuery.refetch}>
            <SectionTitle title={t('workingHours.weeklyHours')} />
            <Card>
              {hours.version === 0 && (
                <AppText color="textSecondary">
                  {t('workingHours.defaultHoursNote')}
                </AppText>
              )}
              <WeeklyHours shifts={hours.shifts} country={country} />
              {canEdit && (
                <Button
                  variant="outline"
                  label={t('workingHours.editHours')}
                  onPress={() => navigation.navigate('WeeklyHoursForm', {})}
                />
              )}
            </Card>
            {hours.dentists.length > 0 && <DentistHoursSection hours={hours} />}
            {type === 'clinic' && <DaysOffSection hours={hours} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  ListRow,
  SectionTitle,
  StatusBadge,
} from '../../../components/common';
import { useImportAction } from '../../../components/Import/useImportAction';
import type { Today } from '../../../services/api/generated';

export function FirstSteps({ progress }: { progress: Today['firstSteps'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const importAction = useImportAction('patients');
  const steps = [
    {
      title: t('today.addDentist'),
      isDone: progress.hasDentist,
      onPress: () => navigation.navigate('Team'),
    },
    {
      title: t('today.addPatients'),
      isDone: progress.hasPatient,
      onPress: () => navigation.navigate('Home', { screen: 'Patients' }),
    },
    {
      title: t('today.bookFirst'),
      isDone: progress.hasAppointment,
      onPress: () => navigation.navigate('Home', { screen: 'Schedule' }),
    },
  ];
  return (
    <>
      <SectionTitle title={t('today.firstSteps')} />
      <ListCard>
        {steps.map(({ title, isDone, onPress }) => (
          <ListRow
            key={title}
            icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            title={title}
            trailing={
              isDone && <StatusBadge tone="success" label={t('common.done')} />
            }
            hasChevron
            onPress={onPress}
          />
        ))}
      </ListCard>
      {importAction && <Button variant="outline" {...importAction} />}
    </>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components/common';
import { isApiError } from '../../../services/axios/apiError';

/** Returns the patient who received the records, when `error` is the 404 of a merged file. */
export function getMergedIntoId(error: unknown): string | undefined {
  const id = isApiError(error) && error.params?.mergedIntoId;
  return typeof id === 'string' ? id : undefined;
}

/** Replaces the screen of a file that has been merged into `patientId`. */
export function MergedFileNotice({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('patients.patient')}>
      <EmptyState
        icon="git-merge-outline"
        message={t('patients.merge.mergedAway')}
        action={{
          label: t('patients.merge.openMerged'),
          onPress: () =>
            navigation.dispatch(
              StackActions.popTo('PatientDetail', { patientId }),
            ),
        }}
      />
    </Screen>
  );
}

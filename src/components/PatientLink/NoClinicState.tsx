import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { EmptyState } from '../common';
import { EnterCodeSheet } from './EnterCodeSheet';

/** The empty state of a screen that needs a linked clinic. */
export function NoClinicState({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeSheet = useDisclosure();
  return (
    <>
      <EmptyState
        icon="key-outline"
        message={message}
        action={{ label: t('patientLinks.enterCode'), onPress: codeSheet.open }}
        secondaryAction={{
          label: t('patientView.findClinic'),
          onPress: () => navigation.navigate('Explore'),
        }}
      />
      {codeSheet.isOpen && <EnterCodeSheet onClose={codeSheet.close} />}
    </>
  );
}

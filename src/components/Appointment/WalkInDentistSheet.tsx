import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Banner,
  BottomSheet,
  InlineQueryView,
  ListRow,
} from '../common';
import { useDentists } from './useDentists';

interface WalkInDentistSheetProps {
  patientName: string;
  onSelect(dentistUserId: string): unknown;
  onClose(): void;
}

export function WalkInDentistSheet({
  patientName,
  onSelect,
  onClose,
}: WalkInDentistSheetProps) {
  const { t } = useTranslation();
  const dentistsQuery = useDentists();
  return (
    <BottomSheet
      title={t('schedule.chooseDentist', { name: patientName })}
      onClose={onClose}
    >
      <InlineQueryView
        query={dentistsQuery}
        errorMessage={t('schedule.dentistsUnavailable')}
      >
        {dentists => (
          <View>
            {dentists.length === 0 && (
              <Banner tone="warning" message={t('schedule.noDentists')} />
            )}
            {dentists.map(({ userId, displayName }) => (
              <ListRow
                key={userId}
                leading={<Avatar name={displayName} size={38} />}
                title={displayName}
                onPress={() => onSelect(userId)}
              />
            ))}
          </View>
        )}
      </InlineQueryView>
    </BottomSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { IconButton, OptionSheet } from '../../../components/common';
import type { ScheduleDentist } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';

const ALL_DENTISTS = '';

interface DentistFilterButtonProps {
  dentists: ScheduleDentist[];
  /** Undefined for all dentists. */
  dentistUserId: string | undefined;
  onChange(dentistUserId: string | undefined): void;
}

export function DentistFilterButton({
  dentists,
  dentistUserId,
  onChange,
}: DentistFilterButtonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        icon={dentistUserId ? 'funnel' : 'funnel-outline'}
        color={dentistUserId ? 'primary' : 'text'}
        label={t('schedule.filterByDentist')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('schedule.filterByDentist')}
          options={[
            { value: ALL_DENTISTS, label: t('schedule.allDentists') },
            ...dentists.map(({ userId, displayName }) => ({
              value: userId,
              label: displayName,
            })),
          ]}
          value={dentistUserId ?? ALL_DENTISTS}
          onChange={value => onChange(value || undefined)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, ChipField, InlineQueryView, type FieldProps } from '../common';
import { getDentistOptions, useDentists } from './useDentists';

/** A required field whose form value is the user id of a member who can be booked. */
export function DentistField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dentistsQuery = useDentists();
  return (
    <>
      <ChipField
        {...props}
        label={t('schedule.dentist')}
        options={getDentistOptions(dentistsQuery.currentData ?? [])}
        isRequired
      />
      <InlineQueryView
        query={dentistsQuery}
        errorMessage={t('schedule.dentistsUnavailable')}
      >
        {dentists =>
          dentists.length === 0 && (
            <Banner
              tone="warning"
              message={t('schedule.noDentists')}
              action={{
                label: t('schedule.openTeam'),
                onPress: () => navigation.navigate('Team'),
              }}
            />
          )
        }
      </InlineQueryView>
    </>
  );
}

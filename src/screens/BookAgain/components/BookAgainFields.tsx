import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PreferenceFields } from '../../../components/BookingRequest/PreferenceFields';
import { Banner, Card, SelectField } from '../../../components/common';
import type { Dependant, PatientClinic } from '../../../services/api/generated';
import type { QueryResult } from '../../../services/api/queryStatus';
import type { ApiForm } from '../../../shared/hooks/useApiForm';
import { useLinks } from '../../../shared/hooks/useLinks';
import { FamilyMembersField } from './FamilyMembersField';
import type { BookAgainValues } from './useBookAgainForm';

interface BookAgainFieldsProps {
  form: ApiForm<BookAgainValues>;
  clinics: PatientClinic[];
  dependantsQuery: QueryResult<{ items: Dependant[] }>;
}

export function BookAgainFields({
  form,
  clinics,
  dependantsQuery,
}: BookAgainFieldsProps) {
  const { t } = useTranslation();
  const { callPhone } = useLinks();
  const { control } = form;
  const [clinicId, familyMembers] = useWatch({
    control,
    name: ['clinicId', 'familyMembers'],
  });
  const clinic = clinics.find(({ id }) => id === clinicId);
  const phone = clinic?.phone;

  function clearClinicChoices() {
    form.setValue('dentistUserId', '');
    form.setValue('preferredStart', '');
  }

  return (
    <FormProvider {...form}>
      <Card>
        <SelectField
          control={control}
          name="clinicId"
          label={t('patientView.clinic')}
          options={clinics.map(({ id, name, address }) => ({
            value: id,
            label: name,
            description: address,
          }))}
          isRequired
          onSelect={clearClinicChoices}
        />
        <FamilyMembersField
          control={control}
          dependantsQuery={dependantsQuery}
        />
        {clinic && (
          <PreferenceFields
            clinic={clinic}
            personCount={Math.max(familyMembers.length, 1)}
          />
        )}
      </Card>
      <Banner
        tone="info"
        message={t('patientView.answerHint')}
        action={
          phone
            ? { label: t('common.call'), onPress: () => callPhone(phone) }
            : undefined
        }
      />
    </FormProvider>
  );
}

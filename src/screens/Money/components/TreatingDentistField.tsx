import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDentists } from '../../../components/Appointment/useDentists';
import {
  AppText,
  InlineQueryView,
  SelectField,
} from '../../../components/common';
import type { InvoiceDetail } from '../../../services/api/generated';
import { formatUserName } from '../../../utils/userNames';

/** Offers the clinic's dentists, and the one that `invoice` names even after they have left. */
export function TreatingDentistField({
  invoice,
}: {
  invoice: InvoiceDetail | undefined;
}) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ dentistUserId: string }>();
  const dentistsQuery = useDentists({ includesLeaving: true });
  const namesById = new Map(
    dentistsQuery.currentData?.map(dentist => [
      dentist.userId,
      dentist.displayName,
    ]),
  );
  if (invoice?.dentistUserId && invoice.dentistName !== null) {
    namesById.set(invoice.dentistUserId, formatUserName(invoice.dentistName));
  }
  return (
    <InlineQueryView
      query={dentistsQuery}
      errorMessage={t('schedule.dentistsUnavailable')}
    >
      {() =>
        namesById.size === 0 ? (
          <AppText color="textSecondary">{t('money.noDentists')}</AppText>
        ) : (
          <SelectField
            control={control}
            name="dentistUserId"
            label={t('money.dentist')}
            options={Array.from(namesById, ([value, label]) => ({
              value,
              label,
            }))}
          />
        )
      }
    </InlineQueryView>
  );
}

import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField, type FieldProps } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Role } from '../../../services/api/generated';

const CLINIC_ROLES: Role[] = ['dentist', 'frontdesk', 'staff', 'owner'];
const PARTNER_ROLES: Role[] = ['staff', 'owner'];

export function RoleField<Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values>, 'control' | 'name'>) {
  const { t } = useTranslation();
  const isClinic = useOrganisation().type === 'clinic';
  const role: Role = useWatch({ control, name });
  const roles = isClinic ? CLINIC_ROLES : PARTNER_ROLES;
  return (
    <ChipField
      control={control}
      name={name}
      label={t('team.role')}
      hint={
        role === 'staff' && !isClinic
          ? t('team.partnerStaffHint')
          : t(`team.roleHints.${role}`)
      }
      options={roles.map(value => ({ value, label: t(`team.roles.${value}`) }))}
    />
  );
}

import type { PatientDetail } from '../../services/api/generated';
import { formatDate } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import { formatPhoneNumber } from '../../utils/phone';
import type { IconName } from '../common';
import { formatAge } from './formatAge';

interface PatientFact {
  icon: IconName;
  label: string;
  value: string | null | undefined;
}

/** Lists the same facts in the same order for every patient, including those without a value. */
export function listPatientFacts(patient: PatientDetail): PatientFact[] {
  const { name, phone, birthDate, fileNumber, sex, address, nationalId } =
    patient;
  return [
    { icon: 'person-outline', label: i18n.t('common.name'), value: name },
    {
      icon: 'call-outline',
      label: i18n.t('common.phone'),
      value: phone && formatPhoneNumber(phone),
    },
    {
      icon: 'calendar-outline',
      label: i18n.t('patients.birthDate'),
      value: birthDate && formatDate(birthDate),
    },
    {
      icon: 'calendar-outline',
      label: i18n.t('patients.ageLabel'),
      value: birthDate ? null : formatAge(patient),
    },
    {
      icon: 'folder-outline',
      label: i18n.t('patients.fileNumber'),
      value: fileNumber,
    },
    {
      icon: 'git-merge-outline',
      label: i18n.t('patients.formerFileNumbers'),
      value: patient.formerFileNumbers?.join(i18n.t('patients.listSeparator')),
    },
    {
      icon: 'male-female-outline',
      label: i18n.t('patients.sex'),
      value: sex && i18n.t(`patients.sexes.${sex}`),
    },
    {
      icon: 'card-outline',
      label: i18n.t('patients.nationalId'),
      value: nationalId,
    },
    {
      icon: 'location-outline',
      label: i18n.t('patients.address'),
      value: address,
    },
  ];
}

import { DateTime } from 'luxon';
import type { Organisation } from '../../accounts/index.js';
import { createPdfFormat, type PdfContent } from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import type { Patient } from '../patients/patients.schemas.js';
import type { ConsentValues } from './consents.schemas.js';

const ENGLISH_LABELS = {
  consent: 'Consent',
  patient: 'Patient',
  fileNumber: 'File no.',
  signedBy: {
    patient: 'Signed by the patient',
    guardian: 'Signed by a guardian',
  },
  date: 'Date',
  time: 'Time',
};

const LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  ar: {
    consent: 'إقرار موافقة',
    patient: 'المريض',
    fileNumber: 'رقم الملف',
    signedBy: { patient: 'توقيع المريض', guardian: 'توقيع ولي الأمر' },
    date: 'التاريخ',
    time: 'الوقت',
  },
};

interface ConsentSource {
  clinic: Organisation;
  patient: Patient;
  consent: ConsentValues;
  locale: Locale;
}

export function buildConsentPdfContent({
  clinic,
  patient,
  consent,
  locale,
}: ConsentSource): PdfContent {
  const labels = LABELS[locale];
  const format = createPdfFormat(clinic, locale);
  const signedAt = DateTime.fromISO(consent.signedAt, {
    zone: clinic.timeZone,
    locale: 'en',
  });
  const patientFields = [
    { label: labels.patient, value: patient.name },
    { label: labels.fileNumber, value: patient.fileNumber ?? '' },
  ];
  return {
    locale,
    issuer: clinic,
    title: labels.consent,
    sections: [
      { type: 'fields', fields: patientFields.filter(field => field.value) },
      {
        type: 'paragraphs',
        title: consent.title,
        paragraphs: consent.text.split('\n').filter(line => line.trim()),
      },
      {
        type: 'signature',
        path: consent.signature,
        fields: [
          {
            label: labels.signedBy[consent.signerRole],
            value: consent.signerName,
          },
          { label: labels.date, value: format.formatDate(consent.signedAt) },
          { label: labels.time, value: signedAt.toFormat("HH:mm 'UTC'Z") },
        ],
      },
    ],
  };
}

import { sql } from '../../db/query.js';

/** A `PatientClinic`, from `organisations` joined as `clinics`. */
export const PATIENT_CLINIC_JSON = sql`
  json_build_object(
    'id', clinics.id, 'name', clinics.name, 'city', clinics.city, 'address', clinics.address,
    'lat', clinics.lat, 'lng', clinics.lng, 'phone', clinics.phone, 'timeZone', clinics.time_zone,
    'currency', clinics.currency, 'fractionDigits', clinics.fraction_digits
  )`;

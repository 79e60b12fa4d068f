import type { Context, MemberContext } from '../../src/context.js';
import type { Patient } from '../../src/records/patients/patients.schemas.js';
import { createPatient } from '../../src/records/patients/patients.service.js';
import {
  addDemoMember,
  createDemoOrganisation,
  createDemoUser,
} from './actors.js';

export interface DemoClinic {
  owner: MemberContext;
  dentists: MemberContext[];
  patients: Patient[];
}

export interface DemoClinics {
  nileSmile: DemoClinic;
  maadiDental: DemoClinic;
}

const NILE_SMILE_PATIENT_NAMES = [
  'Mona Hassan',
  'Omar Saleh',
  'Lina Farouk',
  'Youssef Nabil',
  'Hany Samir',
  'Nour Ibrahim',
  'Dalia Mansour',
  'Tarek El Sayed',
  'Farida Zaki',
  'Sherif Lotfy',
  'Mariam Guirguis',
  'Chloé Martin',
  'Ziad Shawky',
  'أحمد علي',
  'فاطمة إبراهيم',
  'محمود عبد الرحمن',
  'هبة مصطفى',
  'ياسمين عادل',
  'خالد منصور',
];

const MAADI_DENTAL_PATIENT_NAMES = [
  'Rana Khalil',
  'Amr Fathy',
  'Sara Wahba',
  'Bassem Riad',
  'ندى سليمان',
];

async function createPatients(
  owner: MemberContext,
  names: string[],
  phonePrefix: string,
): Promise<Patient[]> {
  const patients: Patient[] = [];
  for (const [index, name] of names.entries()) {
    const patient = await createPatient(owner, {
      name,
      phone: `${phonePrefix}${100 + index}`,
      birthDate: `${1992 - ((index * 7) % 40)}-0${1 + (index % 9)}-${10 + index}`,
      fileNumber: String(1001 + index),
    });
    patients.push(patient);
  }
  return patients;
}

export async function seedClinics(context: Context): Promise<DemoClinics> {
  const karim = await createDemoUser(
    context,
    '+201000000001',
    'Dr. Karim Adel',
  );
  const salma = await createDemoUser(
    context,
    '+201000000002',
    'Dr. Salma Nour',
  );
  const reem = await createDemoUser(context, '+201000000003', 'Reem Fawzy');
  const hossam = await createDemoUser(context, '+201000000004', 'Hossam Attia');
  const nadia = await createDemoUser(context, '+201000000005', 'Nadia Sabry');

  const nileSmileOwner = await createDemoOrganisation(karim, {
    type: 'clinic',
    name: 'Nile Smile Clinic',
    address: '14 Brazil Street, Zamalek',
    lat: 30.0626,
    lng: 31.2223,
    phone: '+20227350001',
  });
  const maadiDentalOwner = await createDemoOrganisation(nadia, {
    type: 'clinic',
    name: 'Maadi Dental',
    address: '12 El Nasr Street, Maadi',
    lat: 29.9737,
    lng: 31.2799,
    phone: '+20225190002',
    treatsPatients: false,
  });
  await addDemoMember(nileSmileOwner, reem, 'frontdesk');
  await addDemoMember(nileSmileOwner, hossam, 'staff');

  return {
    nileSmile: {
      owner: nileSmileOwner,
      dentists: [
        nileSmileOwner,
        await addDemoMember(nileSmileOwner, salma, 'dentist'),
      ],
      patients: await createPatients(
        nileSmileOwner,
        NILE_SMILE_PATIENT_NAMES,
        '+201110000',
      ),
    },
    maadiDental: {
      owner: maadiDentalOwner,
      dentists: [await addDemoMember(maadiDentalOwner, salma, 'dentist')],
      patients: await createPatients(
        maadiDentalOwner,
        MAADI_DENTAL_PATIENT_NAMES,
        '+201120000',
      ),
    },
  };
}

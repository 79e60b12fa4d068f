import { createDemoOrganisation, createDemoUser } from './actors.js';
import type { DemoClinics } from './clinics.js';
import { seedPublicPages } from './publicPages.js';

const SAUDI_REGION = {
  country: 'SA',
  timeZone: 'Asia/Riyadh',
  currency: 'SAR',
};

const ORGANISATIONS = [
  {
    ownerName: 'Dr. Yara Helmy',
    type: 'clinic',
    name: 'Corniche Dental Care',
    city: 'Alexandria',
    address: '210 El Geish Road, Stanley',
    lat: 31.2353,
    lng: 29.9494,
    phone: '+2035460101',
  },
  {
    ownerName: 'Adel Rizk',
    type: 'lab',
    name: 'Pharos Ceramics Lab',
    city: 'Alexandria',
    address: '8 Fouad Street, El Attarin',
    lat: 31.1975,
    lng: 29.9031,
    phone: '+2034860102',
  },
  {
    ownerName: 'د. منى الشربيني',
    type: 'clinic',
    name: 'عيادة اللؤلؤة للأسنان',
    city: 'المنصورة',
    address: '45 شارع الجمهورية',
    lat: 31.0446,
    lng: 31.3672,
    phone: '+20502230103',
  },
  {
    ownerName: 'Dr. Idris Bakr',
    type: 'clinic',
    name: 'Philae Family Dentistry',
    city: 'Aswan',
    address: '3 Abtal El Tahrir Street',
    lat: 24.0934,
    lng: 32.8993,
    phone: '+20972310104',
  },
  {
    ...SAUDI_REGION,
    ownerName: 'د. نورة القحطاني',
    type: 'clinic',
    name: 'عيادات نجد لطب الأسنان',
    city: 'الرياض',
    address: 'طريق الملك فهد، حي العليا',
    lat: 24.7008,
    lng: 46.6786,
    phone: '+966114600105',
  },
  {
    ...SAUDI_REGION,
    ownerName: 'Faisal Al Harbi',
    type: 'imaging',
    name: 'Red Sea Dental Imaging',
    city: 'Jeddah',
    address: 'Prince Sultan Road, Al Rawdah',
    lat: 21.5642,
    lng: 39.1446,
    phone: '+966126600106',
  },
] as const;

export async function seedExplore({ nileSmile }: DemoClinics): Promise<void> {
  await seedPublicPages(nileSmile);
  for (const [index, { ownerName, ...fields }] of ORGANISATIONS.entries()) {
    const owner = await createDemoUser(
      nileSmile.owner,
      `+201000000${101 + index}`,
      ownerName,
    );
    await createDemoOrganisation(owner, fields);
  }
}

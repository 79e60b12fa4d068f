import { PatientDetailScreen } from '../../screens/Patients/PatientDetailScreen';
import { PatientsScreen } from '../../screens/Patients/PatientsScreen';
import { PriceListScreen } from '../../screens/PriceList/PriceListScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type RecordRoutes = {
  PatientDetail: { patientId: string; tab?: 'plans' | 'invoices' };
  PriceList: undefined;
};

export const recordsArea = {
  tabs: {
    Patients: {
      component: PatientsScreen,
      icon: 'people-outline',
      selectedIcon: 'people',
    },
  },
  screens: (
    <>
      <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
      <Stack.Screen name="PriceList" component={PriceListScreen} />
    </>
  ),
  tiles: [
    {
      titleKey: 'plans.priceList.title',
      icon: 'pricetags-outline',
      route: { name: 'PriceList', params: undefined },
      isVisible: membership => membership?.organisation.type === 'clinic',
    },
  ],
} satisfies Area;

import { ConsentTemplatesScreen } from '../../screens/Consents/ConsentTemplatesScreen';
import { SignConsentScreen } from '../../screens/Consents/SignConsentScreen';
import { MergePatientsScreen } from '../../screens/Patients/MergePatientsScreen';
import { PatientDetailScreen } from '../../screens/Patients/PatientDetailScreen';
import { PatientsScreen } from '../../screens/Patients/PatientsScreen';
import { AddWorkScreen } from '../../screens/Plans/AddWorkScreen';
import { MarkExistingScreen } from '../../screens/Plans/MarkExistingScreen';
import { PriceListScreen } from '../../screens/PriceList/PriceListScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type RecordRoutes = {
  MergePatients: { patientId: string; duplicatePatientId: string };
  PatientDetail: { patientId: string; tab?: 'plans' | 'invoices' };
  PriceList: undefined;
  AddWork: { patientId: string; tooth?: number };
  MarkExisting: { patientId: string };
  ConsentTemplates: undefined;
  SignConsent: { patientId: string; templateId: string };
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
      <Stack.Screen name="MergePatients" component={MergePatientsScreen} />
      <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
      <Stack.Screen name="PriceList" component={PriceListScreen} />
      <Stack.Screen name="AddWork" component={AddWorkScreen} />
      <Stack.Screen name="MarkExisting" component={MarkExistingScreen} />
      <Stack.Screen
        name="ConsentTemplates"
        component={ConsentTemplatesScreen}
      />
      <Stack.Screen
        name="SignConsent"
        component={SignConsentScreen}
        // A stroke of the signature must not start the swipe back on iOS.
        options={{ gestureEnabled: false }}
      />
    </>
  ),
  moreEntries: [
    {
      group: 'setup',
      titleKey: 'plans.priceList.title',
      icon: 'pricetags-outline',
      route: { name: 'PriceList', params: undefined },
      isVisible: membership => membership?.organisation.type === 'clinic',
    },
    {
      group: 'setup',
      titleKey: 'consents.templates.title',
      icon: 'document-text-outline',
      route: { name: 'ConsentTemplates', params: undefined },
      isVisible: membership =>
        membership?.organisation.type === 'clinic' &&
        membership.permissions.includes('operations.manage'),
    },
  ],
} satisfies Area;

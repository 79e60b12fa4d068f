import { PatientDetailScreen } from '../../screens/Patients/PatientDetailScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type RecordRoutes = {
  PatientDetail: { patientId: string };
};

export const recordsArea: Area = {
  screens: (
    <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
  ),
};

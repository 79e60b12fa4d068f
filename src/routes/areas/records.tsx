import { PatientDetailScreen } from '../../screens/Patients/PatientDetailScreen';
import { Stack } from '../Stack';

export type RecordRoutes = {
  PatientDetail: { patientId: string };
};

export const recordScreens = (
  <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
);

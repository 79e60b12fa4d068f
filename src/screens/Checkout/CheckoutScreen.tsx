import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps, RootStackParamList } from '../../routes/types';
import {
  useGetAppointmentCheckoutQuery,
  useGetPatientCheckoutQuery,
  type CheckoutResult,
} from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { CheckoutForm } from './components/CheckoutForm';
import { CheckoutSummary } from './components/CheckoutSummary';

function useCheckoutQuery({
  appointmentId,
  patientId,
}: RootStackParamList['Checkout']) {
  const { id: organisationId } = useOrganisation();
  const appointmentQuery = useGetAppointmentCheckoutQuery(
    appointmentId ? { organisationId, id: appointmentId } : skipToken,
  );
  const patientQuery = useGetPatientCheckoutQuery(
    patientId ? { organisationId, id: patientId } : skipToken,
  );
  return appointmentId ? appointmentQuery : patientQuery;
}

export function CheckoutScreen({ route }: RootScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const checkoutQuery = useCheckoutQuery(route.params);
  const [result, setResult] = useState<CheckoutResult>();
  const [formKey, setFormKey] = useState(0);
  const offer = getAccessibleData(checkoutQuery);

  if (!offer) {
    return (
      <LoadingScreen
        title={
          route.params.appointmentId
            ? t('checkout.title')
            : t('money.takePayment')
        }
        query={checkoutQuery}
      />
    );
  }
  return result ? (
    <CheckoutSummary offer={offer} result={result} />
  ) : (
    <CheckoutForm
      key={formKey}
      offer={offer}
      onOutdated={() => setFormKey(formKey + 1)}
      onDone={setResult}
    />
  );
}

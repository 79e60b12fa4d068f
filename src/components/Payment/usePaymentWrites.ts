import { useOrganisation } from '../../contexts/SessionContext';
import {
  useDeletePatientPaymentMutation,
  useDeletePatientRefundMutation,
  useDeletePaymentMutation,
  useDeleteRefundMutation,
  useUpdatePatientPaymentMutation,
  useUpdatePatientRefundMutation,
  useUpdatePaymentMutation,
  useUpdateRefundMutation,
  type Payment,
  type UpdateRefundApiArg,
} from '../../services/api/generated';
import type { IdempotencyHeader } from '../../services/api/idempotency';
import { isRefund } from './paymentForm';

/** The record under which a payment is corrected. A deleted patient's payments are reached only through their invoice. */
export interface PaymentParent {
  type: 'invoice' | 'patient';
  id: string;
}

/** Returns the requests that correct and delete a payment or a refund. */
export function usePaymentWrites(payment: Payment, parent: PaymentParent) {
  const [updatePayment] = useUpdatePaymentMutation();
  const [deletePayment] = useDeletePaymentMutation();
  const [updateRefund] = useUpdateRefundMutation();
  const [deleteRefund] = useDeleteRefundMutation();
  const [updatePatientPayment] = useUpdatePatientPaymentMutation();
  const [deletePatientPayment] = useDeletePatientPaymentMutation();
  const [updatePatientRefund] = useUpdatePatientRefundMutation();
  const [deletePatientRefund] = useDeletePatientRefundMutation();
  const mutations = {
    invoice: {
      payment: { update: updatePayment, remove: deletePayment },
      refund: { update: updateRefund, remove: deleteRefund },
    },
    patient: {
      payment: { update: updatePatientPayment, remove: deletePatientPayment },
      refund: { update: updatePatientRefund, remove: deletePatientRefund },
    },
  };
  const { update, remove } =
    mutations[parent.type][isRefund(payment) ? 'refund' : 'payment'];
  const paymentKey = {
    organisationId: useOrganisation().id,
    id: parent.id,
    paymentId: payment.id,
  };
  return {
    saveChanges: (
      body: UpdateRefundApiArg['body'],
      idempotency: IdempotencyHeader,
    ): Promise<Payment> =>
      update({ ...paymentKey, ...idempotency, body }).unwrap(),
    deleteRecord: (): Promise<unknown> => remove(paymentKey).unwrap(),
  };
}

import { z } from 'zod';

export const paymentMethodSchema = z
  .enum(['cash', 'card', 'transfer'])
  .meta({ id: 'PaymentMethod' });

export type PaymentMethod = z.output<typeof paymentMethodSchema>;

import { readBody } from './client.js';

export function postCustomer(provider, fields = {}) {
  return provider.post('/customers', {
    name: 'Dr. Hany Samir',
    phone: '01005550101',
    ...fields,
  });
}

export function createTestCustomer(provider, fields = {}) {
  return readBody(postCustomer(provider, fields));
}

export function postCustomerCase(provider, customer, fields = {}) {
  return provider.post('/lab-cases', {
    kind: 'lab_case',
    customerId: customer.id,
    patientName: 'Yara Adel',
    dueDate: '2027-02-10',
    ...fields,
  });
}

export function createCustomerCase(provider, customer, fields = {}) {
  return readBody(postCustomerCase(provider, customer, fields));
}

export function createCustomerOrder(store, customer, [product, qty]) {
  return readBody(
    store.post('/orders', {
      customerId: customer.id,
      lines: [{ productId: product.id, qty }],
    }),
  );
}

import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
} from '../../support/clinicRecords.js';
import { downloadExport } from '../../support/exports.js';
import {
  createTestImport,
  finishImport,
  importProducts,
} from '../../support/imports.js';
import { patchHealthFile } from '../../support/patientRecords.js';
import { listItems } from '../../support/patientView.js';
import {
  createTestProduct,
  createTestStore,
} from '../../support/storeRecords.js';

// Each run takes seconds, so a failure is reported without shrinking.
const PARAMETERS = { seed: 20270201, numRuns: 3, endOnFailure: true };
const LIST_SIZE = { minLength: 15, maxLength: 25 };
const TIMEOUT_MS = 240_000;

const fragment = fc.oneof(
  fc.constantFrom(
    ...'= + - @ , ; " \' | \\ محمد Zoë 007 ٤٢ 1E+5 1/2 None Yes Total Name n/a NULL #N/A =1+1 ;=2'.split(
      ' ',
    ),
  ),
  fc.string({ unit: 'grapheme', maxLength: 3 }),
  fc.constant(' '),
);
const text = fc
  .array(fragment, { minLength: 1, maxLength: 3 })
  .map(fragments => fragments.join('').trim())
  .filter(value => value.length > 0 && value.length <= 40);

const patient = fc.record({
  name: text,
  phone: fc.constantFrom(
    null,
    '+201001234567',
    '+966501234567',
    '+390612345678',
  ),
  birthDate: fc.option(
    fc
      .date({
        min: new Date('1900-01-01'),
        max: new Date('2027-01-31'),
        noInvalidDate: true,
      })
      .map(date => date.toISOString().slice(0, 10)),
  ),
  fileNumber: fc.option(text),
  sex: fc.constantFrom(null, 'female', 'male'),
  address: fc.option(text),
  nationalId: fc.option(text),
  note: fc.option(text),
  conditions: fc.array(text, { maxLength: 2 }),
  medications: fc.array(text, { maxLength: 2 }),
  allergies: fc.option(fc.array(text, { maxLength: 3 })),
  archived: fc.boolean(),
  minorUnits: fc.option(fc.integer({ min: 1, max: 99_999_999 })),
});

const product = fc.record({
  sku: text,
  category: fc.option(text),
  name: text,
  minorUnits: fc.nat(999_999),
  stock: fc.nat(1_000_000),
  lowStockThreshold: fc.nat(100),
});

function convertToAmount(minorUnits, fractionDigits) {
  return new Big(minorUnits).div(10 ** fractionDigits).toFixed();
}

async function savePatient(
  clinic,
  { allergies, conditions, medications, archived, minorUnits, ...fields },
  fractionDigits,
) {
  const savedPatient = await createTestPatient(clinic, fields);
  await readBody(
    patchHealthFile(clinic, savedPatient, {
      version: 0,
      allergies,
      conditions,
      medications,
    }),
  );
  if (minorUnits) {
    const total = convertToAmount(minorUnits, fractionDigits);
    await createIssuedInvoice(clinic, { patientId: savedPatient.id, total });
  }
  await readBody(clinic.patch(`/patients/${savedPatient.id}`, { archived }));
}

/** Returns the records without their ids and versions, in an order that does not depend on them. */
function describeRecords(records) {
  return records
    .map(({ id, clinicId, storeId, version, ...values }) =>
      JSON.stringify(values),
    )
    .sort();
}

async function describePatients(clinic) {
  const patients = [
    ...(await listItems(clinic, '/patients')),
    ...(await listItems(clinic, '/patients', { status: 'archived' })),
  ];
  return describeRecords(
    await Promise.all(
      patients.map(({ id }) => readBody(clinic.get(`/patients/${id}`))),
    ),
  );
}

async function copyPatients(source, target) {
  const archive = await downloadExport(source);
  const listImport = await createTestImport(target, archive['patients.csv']);
  const { mapping, balanceColumnIndex } = listImport.preview.layout;
  await readBody(
    target.patch(`/imports/${listImport.id}`, {
      mapping: { ...mapping, balance: balanceColumnIndex },
    }),
  );
  await finishImport(target, listImport);
}

describe.each([
  ['EGP', 2],
  ['TND', 3],
])('in %s', { timeout: TIMEOUT_MS }, (currency, fractionDigits) => {
  it('imports exported patients unchanged', async () => {
    const patients = fc.uniqueArray(patient, {
      ...LIST_SIZE,
      selector: values => values.fileNumber ?? values,
    });

    await fc.assert(
      fc.asyncProperty(patients, async list => {
        const source = await createTestClinic({ currency });
        const target = await createTestClinic({ currency });
        await Promise.all(
          list.map(values => savePatient(source, values, fractionDigits)),
        );

        await copyPatients(source, target);

        expect(await describePatients(target)).toEqual(
          await describePatients(source),
        );
      }),
      PARAMETERS,
    );
  });

  it('imports exported products unchanged', async () => {
    const products = fc.uniqueArray(product, {
      ...LIST_SIZE,
      selector: values => values.sku,
    });

    await fc.assert(
      fc.asyncProperty(products, async list => {
        const source = await createTestStore({ currency });
        const target = await createTestStore({ currency });
        for (const { minorUnits, ...fields } of list) {
          await createTestProduct(source, {
            ...fields,
            price: convertToAmount(minorUnits, fractionDigits),
          });
        }

        await importProducts(
          target,
          (await downloadExport(source))['products.csv'],
        );

        expect(describeRecords(await listItems(target, '/products'))).toEqual(
          describeRecords(await listItems(source, '/products')),
        );
      }),
      PARAMETERS,
    );
  });
});

it('imports two exported patients with equal values as two', async () => {
  const source = await createTestClinic();
  const target = await createTestClinic();
  await createTestPatient(source, { name: 'Mona', phone: '01001234567' });
  await createTestPatient(source, { name: 'Mona', phone: '01001234567' });

  await copyPatients(source, target);

  expect(await listItems(target, '/patients')).toHaveLength(2);
});

it('changes nothing when a clinic imports its own export', async () => {
  const clinic = await createTestClinic();
  await createIssuedInvoice(clinic);
  const expectedPatients = await describePatients(clinic);

  await copyPatients(clinic, clinic);

  expect(await describePatients(clinic)).toEqual(expectedPatients);
});

it('keeps an exported age approximate', async () => {
  const source = await createTestClinic();
  const target = await createTestClinic();
  await createTestPatient(source, { age: 58 });

  await copyPatients(source, target);

  expect(await listItems(target, '/patients')).toMatchObject([
    { age: 58, birthDate: null },
  ]);
});

it('keeps the allergies of equal patients apart when a clinic imports its own export', async () => {
  const clinic = await createTestClinic();
  for (const allergy of ['Latex', 'Sulfa']) {
    await readBody(
      patchHealthFile(clinic, await createTestPatient(clinic), {
        allergies: [allergy],
      }),
    );
  }
  const expectedPatients = await describePatients(clinic);

  await copyPatients(clinic, clinic);

  expect(await describePatients(clinic)).toEqual(expectedPatients);
});

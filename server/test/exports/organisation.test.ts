import { readdir, rm } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { getFileDirectory } from '../../src/modules/files/fileStorage.js';
import {
  addTestMember,
  createTestClinic,
  createTestOrganisation,
} from '../support/accounts.js';
import { readBody } from '../support/client.js';
import {
  createIssuedInvoice,
  createTestAppointment,
  createTestPatient,
  createTestPayment,
} from '../support/clinicRecords.js';
import {
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
} from '../support/courses.js';
import { downloadExport, getAllText, readTable } from '../support/exports.js';
import { PDF_CONTENT, uploadTestFile } from '../support/files.js';
import { createTestLabCase, createTestPartner } from '../support/labCases.js';
import { createTestRefund } from '../support/money.js';
import { attachTestFile, patchHealthFile } from '../support/patientRecords.js';
import { listItems } from '../support/patientView.js';
import { dependencies, queryDatabase } from '../support/server.js';
import {
  createTestGroupBuy,
  createTestOrder,
  createTestProduct,
  createTestStore,
  joinGroupBuy,
} from '../support/storeRecords.js';

const REPORT = { name: 'تقرير.pdf', content: PDF_CONTENT };

async function exportTable(member, name) {
  return readTable(await downloadExport(member), name);
}

describe('coverage', () => {
  const FILE_NAMES = {
    audit_entries: 'audit_log',
    dentist_profiles: 'dentist_profile',
    organisations: 'organisation',
    price_comparisons: 'price_requests',
    price_list_items: 'price_list',
    sessions: 'devices',
    users: 'account',
  };
  const INTERNAL_TABLE =
    /_(counters|codes|deletions)$|^(appointment_grants|idempotency_keys|imports|import_problems|migrations|sign_in_attempts)$/;

  it('has a CSV file for each table that holds records', async () => {
    const members = await Promise.all(
      ['clinic', 'store', 'academy'].map(type =>
        createTestOrganisation({ type }),
      ),
    );

    const archives = await Promise.all(
      [...members, members[0].user].map(downloadExport),
    );

    const paths = archives.flatMap(Object.keys);
    const tables = await queryDatabase(
      "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
    );
    expect(
      tables.filter(
        ({ name }) =>
          !INTERNAL_TABLE.test(name) &&
          !paths.includes(`${FILE_NAMES[name] ?? name}.csv`),
      ),
    ).toEqual([]);
  });

  it("leaves out other organisations' records", async () => {
    await createIssuedInvoice(await createTestClinic());

    const archive = await downloadExport(await createTestClinic());

    const tableNames = Object.keys(archive).map(path =>
      path.replace('.csv', ''),
    );
    expect(
      tableNames.filter(name => readTable(archive, name).length > 0),
    ).toEqual(['organisation', 'members', 'audit_log']);
  });

  it('gives an order to both parties', async () => {
    const clinic = await createTestClinic();
    const store = await createTestStore();
    await createTestOrder(clinic, [await createTestProduct(store), 2]);

    const lines = await Promise.all(
      [clinic, store].map(member => exportTable(member, 'order_lines')),
    );

    expect(lines).toMatchObject([[{ qty: '2' }], [{ qty: '2' }]]);
  });

  it('gives a clinic only its own join of a group buy', async () => {
    const store = await createTestStore();
    const groupBuy = await createTestGroupBuy(
      store,
      await createTestProduct(store),
    );
    const clinic = await createTestClinic();
    await joinGroupBuy(clinic, groupBuy, 2);
    await joinGroupBuy(await createTestClinic(), groupBuy, 3);

    expect(await exportTable(clinic, 'group_buy_joins')).toMatchObject([
      { qty: '2' },
    ]);
  });

  it("lists an academy's enrolments", async () => {
    const academy = await createTestAcademy();
    await enrolNewUsers(await createTestCourse(academy), 1);

    expect(await exportTable(academy, 'enrolments')).toMatchObject([
      { status: 'enrolled' },
    ]);
  });

  it('counts the records and files beforehand', async () => {
    const clinic = await createTestClinic();
    const { recordCount } = await readBody(clinic.get('/export/summary'));
    await createTestPatient(clinic);

    expect(await readBody(clinic.get('/export/summary'))).toMatchObject({
      recordCount: recordCount + 1,
      fileCount: 0,
    });
  });
});

describe("a partner's export", () => {
  async function exportCase(type) {
    const clinic = await createTestClinic();
    const patient = await createTestPatient(clinic, {
      name: 'Mona Hassan',
      phone: '01001234567',
      birthDate: '1992-01-10',
      fileNumber: 'FILE-7',
    });
    await readBody(
      patchHealthFile(clinic, patient, { version: 0, allergies: ['Latex'] }),
    );
    const partner = await createTestPartner({ type });
    const kind = type === 'lab' ? 'lab_case' : 'imaging_referral';
    await createTestLabCase(clinic, partner, { kind, patientId: patient.id });
    return { patient, archive: await downloadExport(partner) };
  }

  it.each([
    ['lab', ''],
    ['imaging', '\t+201001234567'],
  ])(
    'gives type %s the name, the age and the phone %j',
    async (type, expectedPhone) => {
      const { archive } = await exportCase(type);

      expect(readTable(archive, 'lab_cases')).toMatchObject([
        {
          patient_name: 'Mona Hassan',
          patient_age: '35',
          patient_phone: expectedPhone,
        },
      ]);
    },
  );

  it("holds none of the patient's id, birth date, file number or allergies", async () => {
    const { archive, patient } = await exportCase('imaging');

    expect(getAllText(archive)).not.toMatch(
      new RegExp(`${patient.id}|1992-01-10|FILE-7|Latex`),
    );
  });
});

describe('cells', () => {
  it('starts a CSV file with a byte order mark', async () => {
    const archive = await downloadExport(await createTestClinic());

    expect(archive['patients.csv'].toString('hex', 0, 3)).toBe('efbbbf');
  });

  it.each([
    ['محمد', 'محمد'],
    ['=1+1', '\t=1+1'],
    ['+1', '\t+1'],
    ['-1', '\t-1'],
    ['@SUM(A1)', '\t@SUM(A1)'],
    ['007', '\t007'],
    ['Mona;=1+1', 'Mona;\t=1+1'],
  ])('writes the name %j as the text %j', async (name, expectedCell) => {
    const clinic = await createTestClinic();
    await createTestPatient(clinic, { name });

    expect(await exportTable(clinic, 'patients')).toMatchObject([
      { name: expectedCell },
    ]);
  });

  it.each([
    ['TND', '75', '75.000'],
    ['IQD', '25000', '25000'],
  ])('writes %s %s as the API does', async (currency, total, expectedTotal) => {
    const clinic = await createTestClinic({ currency });
    const invoice = await createIssuedInvoice(clinic, { total });

    const [row] = await exportTable(clinic, 'invoices');

    expect([row.total, invoice.total]).toEqual([expectedTotal, expectedTotal]);
  });

  it('keeps a refund a negative number', async () => {
    const clinic = await createTestClinic();
    const invoice = await createIssuedInvoice(clinic);
    await createTestPayment(clinic, invoice, { amount: '300' });
    await createTestRefund(clinic, invoice, { amount: '100' });

    expect(await exportTable(clinic, 'payments')).toContainEqual(
      expect.objectContaining({ amount: '-100.00' }),
    );
  });

  it("writes times in the organisation's time zone", async () => {
    const clinic = await createTestClinic({ timeZone: 'Asia/Karachi' });
    await createTestAppointment(clinic, { start: '2027-02-02T06:00:00Z' });

    expect(await exportTable(clinic, 'appointments')).toMatchObject([
      { starts_at: '2027-02-02 11:00:00' },
    ]);
  });
});

describe('files', () => {
  it('includes an attached file at the path that files.csv gives', async () => {
    const clinic = await createTestClinic();
    await attachTestFile(clinic, await createTestPatient(clinic), REPORT);

    const archive = await downloadExport(clinic);

    const [{ path }] = readTable(archive, 'files');
    expect(archive[path]).toEqual(PDF_CONTENT);
  });

  it('leaves out an upload that no record refers to', async () => {
    const clinic = await createTestClinic();
    await uploadTestFile(clinic, REPORT);

    expect(await exportTable(clinic, 'files')).toEqual([]);
  });

  it('skips a file whose content has been deleted meanwhile', async () => {
    const clinic = await createTestClinic();
    const file = await attachTestFile(
      clinic,
      await createTestPatient(clinic),
      REPORT,
    );
    await rm(getFileDirectory(createContext(dependencies), file.id), {
      recursive: true,
    });

    const archive = await downloadExport(clinic);

    expect(Object.keys(archive).at(-1)).toBe('files.csv');
  });

  it('leaves no CSV file on the server', async () => {
    await downloadExport(await createTestClinic());

    const paths = await readdir(dependencies.config.FILE_DIRECTORY, {
      recursive: true,
    });
    expect(paths.filter(path => path.endsWith('.csv'))).toEqual([]);
  });
});

describe('access', () => {
  it('returns 403 for the front desk', async () => {
    const frontDesk = await addTestMember(
      await createTestClinic(),
      'frontdesk',
    );

    expect((await frontDesk.get('/export')).status).toBe(403);
  });

  it('is recorded in the audit log', async () => {
    const clinic = await createTestClinic();

    await downloadExport(clinic);

    expect(
      await listItems(clinic, '/audit-log', { category: 'data' }),
    ).toMatchObject([
      { action: 'organisation_exported', actorUserId: clinic.user.id },
    ]);
  });
});

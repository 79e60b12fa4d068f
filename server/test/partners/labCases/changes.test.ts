import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
  listLabCaseIds,
  moveLabCase,
} from '../../support/labCases.js';
import { listNotificationCodes } from '../../support/notifications.js';

let clinic;
let lab;
let labCase;
let casePath;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
  labCase = await createTestLabCase(clinic, lab);
  casePath = `/lab-cases/${labCase.id}`;
});

describe('moving a case', () => {
  it('shows the clinic the new status', async () => {
    await moveLabCase(lab, labCase, 'in_work');

    expect(await getLabCase(clinic, labCase)).toMatchObject({
      status: 'in_work',
    });
  });

  it('notifies the clinic of each step', async () => {
    await moveLabCase(lab, labCase, 'delivered');

    expect(await listNotificationCodes(clinic.user)).toEqual([
      'case_delivered',
      'case_ready',
      'case_in_work',
    ]);
  });

  it('adds each step and its actor to the timeline', async () => {
    await moveLabCase(await addTestMember(lab, 'staff'), labCase, 'in_work');

    const { events } = await getLabCase(clinic, labCase);

    expect(events).toMatchObject([
      { type: 'received', actorName: 'Dr. Karim Adel' },
      { type: 'in_work', actorName: 'Dr. Salma Nour' },
    ]);
  });

  it.each(['received', 'in_work', 'delivered'])(
    'returns 409 from in_work to %s',
    async status => {
      await moveLabCase(lab, labCase, 'in_work');

      const response = await lab.patch(casePath, { status });

      expect(response.body.code).toBe('illegal_transition');
    },
  );

  it('accepts one of 20 concurrent moves', async () => {
    const responses = await sendConcurrently(20, () =>
      lab.patch(casePath, { status: 'in_work' }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 19 });
  });

  it('returns 403 to the clinic', async () => {
    const response = await clinic.patch(casePath, { status: 'in_work' });

    expect(response.status).toBe(403);
  });
});

describe('pricing a case', () => {
  it("shows the clinic the price in the provider's currency", async () => {
    const dinarLab = await createTestPartner({ currency: 'KWD' });
    const dinarCase = await createTestLabCase(clinic, dinarLab);

    await readBody(
      dinarLab.patch(`/lab-cases/${dinarCase.id}`, { price: '12.5' }),
    );

    expect(await getLabCase(clinic, dinarCase)).toMatchObject({
      price: '12.500',
      currency: 'KWD',
    });
  });

  it('notifies the clinic once when the same price is saved twice', async () => {
    await readBody(lab.patch(casePath, { price: '900' }));
    await readBody(lab.patch(casePath, { price: '900.00' }));

    expect(await listNotificationCodes(clinic.user)).toEqual(['case_priced']);
  });

  it('returns 403 to the clinic', async () => {
    const response = await clinic.patch(casePath, { price: '1' });

    expect(response.status).toBe(403);
  });
});

describe('editing a case', () => {
  it('changes only the given fields', async () => {
    const edited = await readBody(clinic.patch(casePath, { shade: 'B1' }));

    expect(edited).toMatchObject({
      shade: 'B1',
      instructions: labCase.instructions,
      dueDate: labCase.dueDate,
    });
  });

  it('notifies the lab', async () => {
    await readBody(clinic.patch(casePath, { dueDate: '2027-02-12' }));

    expect(await listNotificationCodes(lab.user)).toContain('case_edited');
  });

  it('does not notify the lab when nothing changed', async () => {
    await readBody(
      clinic.patch(casePath, {
        dueDate: labCase.dueDate,
        attachmentFileIds: [],
      }),
    );

    expect(await listNotificationCodes(lab.user)).toEqual(['case_received']);
  });

  it('returns 409 once work has started', async () => {
    await moveLabCase(lab, labCase, 'in_work');

    const response = await clinic.patch(casePath, { shade: 'B1' });

    expect(response.body.code).toBe('case_started');
  });

  it('returns 403 to the lab', async () => {
    const response = await lab.patch(casePath, { shade: 'B1' });

    expect(response.status).toBe(403);
  });

  it('returns 422 for externalProviderName', async () => {
    const response = await clinic.patch(casePath, {
      externalProviderName: 'El Amal Lab',
    });

    expect(response.status).toBe(422);
  });
});

describe('withdrawing a case', () => {
  it("removes it from the lab's board", async () => {
    await readBody(clinic.delete(casePath));

    expect(await listLabCaseIds(lab)).toEqual([]);
  });

  it("replaces the lab's notifications of it with the withdrawal", async () => {
    await readBody(clinic.delete(casePath));

    expect(await listNotificationCodes(lab.user)).toEqual(['case_withdrawn']);
  });

  it('returns 409 once work has started', async () => {
    await moveLabCase(lab, labCase, 'in_work');

    const response = await clinic.delete(casePath);

    expect(response.body.code).toBe('case_started');
  });

  it('cannot succeed together with a concurrent start of work', async () => {
    const responses = await Promise.all([
      clinic.delete(casePath),
      lab.patch(casePath, { status: 'in_work' }),
    ]);

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it('returns 403 to the lab', async () => {
    const response = await lab.delete(casePath);

    expect(response.status).toBe(403);
  });
});

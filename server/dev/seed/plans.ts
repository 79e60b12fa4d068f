import {
  acceptEstimate,
  createEstimate,
} from '../../src/records/estimates/estimates.service.js';
import type { NewPlanItem } from '../../src/records/plans/plans.schemas.js';
import { createPlanItems } from '../../src/records/plans/plans.service.js';
import type { NewToothFinding } from '../../src/records/toothChart/toothChart.schemas.js';
import { createToothFindings } from '../../src/records/toothChart/toothFindings.service.js';
import { pickItem } from './actors.js';
import type { DemoClinic } from './clinics.js';

interface DemoPlan {
  findings: NewToothFinding[];
  items: NewPlanItem[];
  /** Covers the planned items. */
  estimate?: { discountPercent: string; isAccepted: boolean };
}

// One plan for each of a clinic's first patients; the others have none.
const PLANS: DemoPlan[] = [
  {
    findings: [
      { tooth: 26, type: 'decay', surfaces: ['O'] },
      { tooth: 37, type: 'filling', surfaces: ['O', 'D'] },
    ],
    items: [
      {
        tooth: 26,
        surfaces: ['O'],
        procedure: 'Composite filling',
        price: '900',
      },
      { procedure: 'Whitening', price: '3000' },
      { tooth: 46, procedure: 'Root canal', price: '2500', status: 'done' },
      { tooth: 38, procedure: 'Extraction', price: '800', status: 'cancelled' },
    ],
  },
  {
    findings: [
      { tooth: 18, type: 'missing' },
      { tooth: 28, type: 'missing' },
      { tooth: 14, type: 'crown' },
      { tooth: 26, type: 'implant' },
      { tooth: 26, type: 'crown' },
      { tooth: 45, type: 'filling' },
    ],
    items: [
      { tooth: 36, procedure: 'Root canal', price: '2500' },
      { tooth: 47, procedure: 'Zirconia crown', price: '4000', phase: 2 },
      { tooth: 48, procedure: 'Extraction', price: '800', phase: 2 },
      {
        tooth: 16,
        procedure: 'Composite filling',
        price: '900',
        status: 'done',
      },
      {
        tooth: 24,
        surfaces: ['M', 'O'],
        procedure: 'Composite filling',
        price: '900',
        status: 'done',
      },
    ],
    estimate: { discountPercent: '10', isAccepted: true },
  },
  {
    findings: [{ tooth: 11, type: 'root_filling' }],
    items: [
      { tooth: 11, procedure: 'Zirconia crown', price: '4000' },
      { procedure: 'Night guard', price: '1800' },
    ],
    estimate: { discountPercent: '5', isAccepted: false },
  },
];

export async function seedPlans({
  owner,
  dentists,
  patients,
}: DemoClinic): Promise<void> {
  for (const [index, { findings, items, estimate }] of PLANS.entries()) {
    const patientId = pickItem(patients, index).id;
    await createToothFindings(owner, patientId, findings);
    const planItems = await createPlanItems(
      owner,
      patientId,
      items.map(item => ({
        ...item,
        dentistUserId: pickItem(dentists, item.phase ?? 1).userId,
      })),
    );
    if (estimate) {
      const { id } = await createEstimate(owner, patientId, {
        planItemIds: planItems
          .filter(item => item.status === 'planned')
          .map(item => item.id),
        discountPercent: estimate.discountPercent,
      });
      if (estimate.isAccepted) {
        await acceptEstimate(owner, patientId, id);
      }
    }
  }
}

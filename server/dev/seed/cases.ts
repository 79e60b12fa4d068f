import type { MemberContext } from '../../src/context.js';
import { createComment } from '../../src/partners/labCases/labCaseComments.service.js';
import { createLabCase } from '../../src/partners/labCases/labCaseCreation.service.js';
import { addResult } from '../../src/partners/labCases/labCaseResults.service.js';
import type {
  LabCase,
  LabCaseStep,
} from '../../src/partners/labCases/labCases.schemas.js';
import { updateLabCase } from '../../src/partners/labCases/labCases.service.js';
import { addTime } from '../../src/shared/time.js';
import {
  addDemoMember,
  createDemoOrganisation,
  createDemoUser,
  pickItem,
} from './actors.js';
import { drawPanoramicRadiograph, drawShadeGuide } from './caseImages.js';
import type { DemoClinic, DemoClinics } from './clinics.js';
import {
  seedCasePrices,
  seedImagingCustomer,
  seedLabCustomer,
} from './customers.js';
import {
  DISCUSSED_CASE,
  EXTERNAL_CASE,
  IMAGING_REFERRALS,
  LAB_CASES,
  type DemoCase,
} from './demoCases.js';
import { getDemoDate, getDemoInstant } from './demoTime.js';
import { storeDemoImage } from './files.js';
import { seedConfirmedPayment, seedLabAccounts } from './partnerAccounts.js';
import { seedPriceComparison, seedPriceRequests } from './priceRequests.js';

const STEPS: LabCaseStep[] = ['in_work', 'ready', 'delivered'];

interface CaseParties {
  clinic: DemoClinic;
  patientIndex: number;
  /** Omitted for a lab that has not joined. */
  provider?: MemberContext;
}

async function createProviders(context: MemberContext) {
  const lab = await createDemoOrganisation(
    await createDemoUser(context, '+201000000011', 'Magdy Rizk'),
    {
      type: 'lab',
      name: 'Delta Dental Lab',
      address: '27 Tahrir Street, Dokki',
      city: 'Giza',
      lat: 30.0381,
      lng: 31.2118,
      phone: '+20233360011',
    },
  );
  const imagingCentre = await createDemoOrganisation(
    await createDemoUser(context, '+201000000012', 'Dr. Heba Kamel'),
    {
      type: 'imaging',
      name: 'Horus Dental Imaging',
      address: '8 El Merghany Street, Heliopolis',
      lat: 30.0869,
      lng: 31.3302,
      phone: '+20224150012',
    },
  );
  const secondLab = await createDemoOrganisation(
    await createDemoUser(context, '+201000000014', 'Samir Boulos'),
    {
      type: 'lab',
      name: 'Ivory Ceramics Lab',
      address: '41 Abbas El Akkad Street, Nasr City',
      lat: 30.0596,
      lng: 31.3378,
      phone: '+20222710014',
    },
  );
  await addDemoMember(
    lab,
    await createDemoUser(context, '+201000000013', 'Mina Adly'),
    'staff',
  );
  return { lab, secondLab, imagingCentre };
}

async function createDemoCase(
  {
    clinic: { owner, dentists, patients },
    patientIndex,
    provider,
  }: CaseParties,
  { status, sentOffset, dueOffset, price, ...prescription }: DemoCase,
): Promise<LabCase> {
  const sentAt = getDemoInstant(sentOffset, '11:00');
  const dueAt = getDemoInstant(dueOffset, '15:00');
  let labCase = await createLabCase(
    { ...owner, now: sentAt },
    {
      ...prescription,
      ...(provider
        ? { providerOrgId: provider.organisation.id }
        : { externalProviderName: 'El Amal Ortho Lab' }),
      kind: prescription.studyType ? 'imaging_referral' : 'lab_case',
      patientId: pickItem(patients, patientIndex).id,
      dentistUserId: pickItem(dentists, patientIndex).userId,
      dueDate: getDemoDate(dueOffset),
    },
  );

  // The steps are spread evenly up to the due date, or up to now if that is earlier.
  const endTime = Math.min(dueAt.getTime(), owner.now.getTime());
  const stepMs = (endTime - sentAt.getTime()) / STEPS.length;
  const steps = STEPS.slice(0, STEPS.indexOf(status) + 1);
  for (const [index, step] of steps.entries()) {
    const now = addTime(sentAt, stepMs * (index + 1));
    labCase = await updateLabCase({ ...(provider ?? owner), now }, labCase.id, {
      status: step,
      price,
    });
  }
  return labCase;
}

async function seedDiscussedCase(
  clinic: DemoClinic,
  lab: MemberContext,
): Promise<void> {
  const { owner } = clinic;
  const photo = await storeDemoImage(
    owner,
    { organisationId: owner.organisation.id },
    { name: 'shade.jpg', svg: drawShadeGuide() },
  );
  const { id } = await createDemoCase(
    { clinic, patientIndex: 1, provider: lab },
    { ...DISCUSSED_CASE, attachmentFileIds: [photo.id] },
  );
  await createComment({ ...lab, now: getDemoInstant(-1, '12:10') }, id, {
    text: 'The impression has arrived. Would you like the fissures stained?',
  });
  await createComment({ ...owner, now: getDemoInstant(-1, '12:45') }, id, {
    text: 'Light staining only, to match 46.',
  });
}

async function returnRadiograph(
  imagingCentre: MemberContext,
  caseId: string,
): Promise<void> {
  const image = await storeDemoImage(
    imagingCentre,
    { organisationId: imagingCentre.organisation.id },
    { name: 'panoramic.jpg', svg: drawPanoramicRadiograph() },
  );
  await addResult(imagingCentre, caseId, image.id);
}

export async function seedCases(clinics: DemoClinics): Promise<void> {
  const { nileSmile, maadiDental } = clinics;
  const { lab, secondLab, imagingCentre } = await createProviders(
    nileSmile.owner,
  );

  await seedCasePrices(lab);
  await seedCasePrices(imagingCentre);

  function getParties(index: number, provider: MemberContext): CaseParties {
    return {
      clinic: pickItem([nileSmile, maadiDental], index),
      patientIndex: index,
      provider,
    };
  }

  for (const [index, demoCase] of LAB_CASES.entries()) {
    await createDemoCase(getParties(index, lab), demoCase);
  }
  for (const [index, demoCase] of IMAGING_REFERRALS.entries()) {
    const { id, status } = await createDemoCase(
      getParties(index, imagingCentre),
      demoCase,
    );
    if (status === 'ready' || status === 'delivered') {
      await returnRadiograph(imagingCentre, id);
    }
  }
  await seedDiscussedCase(nileSmile, lab);
  await seedLabCustomer(lab);
  await seedImagingCustomer(imagingCentre);
  await createDemoCase({ clinic: nileSmile, patientIndex: 3 }, EXTERNAL_CASE);

  await seedLabAccounts(clinics, lab);
  await seedConfirmedPayment(nileSmile.owner, imagingCentre, {
    amount: '200',
    dayOffset: 0,
  });
  await seedPriceRequests(clinics, lab);
  await seedPriceRequests(clinics, imagingCentre);
  await seedPriceComparison(nileSmile.owner, lab, secondLab);
}

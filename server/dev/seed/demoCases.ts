import type { LabCaseStep } from '../../src/partners/labCases/labCases.schemas.js';
import type { PrescriptionInput } from '../../src/partners/labCases/prescription.schemas.js';

export interface DemoCase extends Omit<PrescriptionInput, 'dueDate'> {
  status: LabCaseStep;
  /** In days from today. */
  sentOffset: number;
  dueOffset: number;
  price?: string;
}

export const LAB_CASES: DemoCase[] = [
  {
    status: 'delivered',
    sentOffset: -36,
    dueOffset: -29,
    price: '1800',
    workType: 'crown',
    material: 'zirconia',
    teeth: [26],
    shade: 'A3',
  },
  {
    status: 'delivered',
    sentOffset: -12,
    dueOffset: 0,
    price: '3900',
    workType: 'partial_denture',
    material: 'flexible',
    teeth: [35, 36, 46],
  },
  {
    status: 'delivered',
    sentOffset: -9,
    dueOffset: 0,
    price: '4800',
    workType: 'veneer',
    material: 'lithium_disilicate',
    teeth: [11, 21],
    shade: 'B1',
  },
  {
    status: 'in_work',
    sentOffset: -8,
    dueOffset: -1,
    workType: 'full_denture',
    material: 'acrylic',
    shade: 'A3',
    instructions: 'Upper arch. Send a wax try-in first.',
  },
  {
    status: 'ready',
    sentOffset: -7,
    dueOffset: 1,
    price: '3200',
    workType: 'implant_crown',
    material: 'zirconia',
    teeth: [36],
    shade: 'A3.5',
  },
  {
    status: 'received',
    sentOffset: -2,
    dueOffset: 6,
    workType: 'bridge',
    material: 'porcelain_fused_to_metal',
    teeth: [14, 15, 16],
    shade: 'B1',
    instructions: 'Modified ridge-lap pontic on 15.',
  },
  {
    status: 'in_work',
    sentOffset: -2,
    dueOffset: 4,
    price: '900',
    workType: 'night_guard',
    instructions: 'Upper arch, hard, 2 mm.',
  },
];

/** The case that gets a photo and comments. */
export const DISCUSSED_CASE: DemoCase = {
  status: 'received',
  sentOffset: -1,
  dueOffset: 1,
  workType: 'crown',
  material: 'zirconia',
  teeth: [47],
  shade: 'A2',
  instructions:
    'Monolithic, with light occlusal contact and a tight mesial contact.',
};

export const EXTERNAL_CASE: DemoCase = {
  status: 'in_work',
  sentOffset: -3,
  dueOffset: 3,
  price: '650',
  workType: 'retainer',
  instructions: 'Lower Hawley retainer.',
};

export const IMAGING_REFERRALS: DemoCase[] = [
  {
    status: 'delivered',
    sentOffset: -4,
    dueOffset: 0,
    price: '350',
    studyType: 'panoramic',
  },
  {
    status: 'in_work',
    sentOffset: -3,
    dueOffset: 2,
    studyType: 'cephalometric',
    instructions: 'Lateral view, with tracing.',
  },
  {
    status: 'ready',
    sentOffset: -2,
    dueOffset: 1,
    price: '350',
    studyType: 'panoramic',
    region: 'Lower third molars',
  },
  {
    status: 'received',
    sentOffset: -1,
    dueOffset: 3,
    studyType: 'cbct',
    region: 'Lower left, 35 to 37',
    instructions: 'For implant planning. Please trace the nerve canal.',
  },
];

import type { MemberContext } from '../../src/context.js';
import {
  createPriceComparison,
  createPriceRequest,
} from '../../src/partners/priceRequests/priceComparisons.service.js';
import type {
  PriceRequestOutcome,
  QuoteInput,
} from '../../src/partners/priceRequests/priceRequests.schemas.js';
import {
  acceptQuote,
  declinePriceRequest,
  quotePriceRequest,
} from '../../src/partners/priceRequests/priceRequests.service.js';
import { addTime } from '../../src/shared/time.js';
import { pickItem } from './actors.js';
import type { DemoClinics } from './clinics.js';

interface DemoRequest {
  description: string;
  quote?: QuoteInput;
  outcome?: PriceRequestOutcome;
}

const REQUESTS_BY_TYPE: Record<string, DemoRequest[]> = {
  lab: [
    {
      description:
        'Upper cobalt-chrome partial denture with five teeth and two clasps.',
    },
    {
      description: 'Ten clear retainers a month, from our own scans.',
      quote: {
        quotePrice: '5500',
        leadDays: 3,
        note: 'For ten arches, collection included.',
      },
    },
    {
      description: 'Screw-retained zirconia crown on one implant.',
      quote: { quotePrice: '3200', leadDays: 7 },
      outcome: 'accepted',
    },
    {
      description: 'Full upper and lower dentures in high-impact acrylic.',
      quote: { quotePrice: '7800', leadDays: 14 },
      outcome: 'declined',
    },
  ],
  imaging: [
    { description: 'CBCT of both jaws with a report, for implant planning.' },
    {
      description:
        'Orthodontic records: panoramic, lateral cephalometric and photographs.',
      quote: { quotePrice: '950', leadDays: 1, note: 'Tracing included.' },
    },
    {
      description: 'Small-field CBCT of one molar.',
      quote: { quotePrice: '700', leadDays: 0 },
      outcome: 'accepted',
    },
    {
      description: 'TMJ study of both sides, open and closed.',
      quote: { quotePrice: '1400', leadDays: 2 },
      outcome: 'declined',
    },
  ],
  store: [
    { description: 'Class B autoclave, 23 litres, with installation.' },
    {
      description: '50 boxes of nitrile gloves, size M.',
      quote: {
        quotePrice: '9500',
        leadDays: 2,
        note: 'Free delivery in Cairo.',
      },
    },
    {
      description: 'Two high-speed handpieces with LED.',
      quote: { quotePrice: '8400', leadDays: 4 },
      outcome: 'accepted',
    },
    {
      description: 'Apex locator with a two-year warranty.',
      quote: { quotePrice: '12500', leadDays: 10 },
      outcome: 'declined',
    },
  ],
};

/** Gives `partner` an open, a quoted, an accepted and a declined request. */
export async function seedPriceRequests(
  { nileSmile, maadiDental }: DemoClinics,
  partner: MemberContext,
): Promise<void> {
  const requests = REQUESTS_BY_TYPE[partner.organisation.type] ?? [];
  for (const [index, { description, quote, outcome }] of requests.entries()) {
    const { owner } = pickItem([nileSmile, maadiDental], index);
    const now = addTime(owner.now, { days: -1 - 2 * index });
    const clinic = { ...owner, now };
    const { id } = await createPriceRequest(clinic, {
      toOrgId: partner.organisation.id,
      description,
    });
    if (quote) {
      await quotePriceRequest({ ...partner, now }, id, quote);
    }
    if (outcome === 'accepted') {
      await acceptQuote(clinic, id, {});
    } else if (outcome === 'declined') {
      await declinePriceRequest(clinic, id, {});
    }
  }
}

/** Sends one request to two labs, of which one is cheaper and the other faster. */
export async function seedPriceComparison(
  clinic: MemberContext,
  fasterLab: MemberContext,
  cheaperLab: MemberContext,
): Promise<void> {
  const { requests } = await createPriceComparison(clinic, {
    toOrgIds: [fasterLab.organisation.id, cheaperLab.organisation.id],
    description: 'Six lithium disilicate veneers, 13 to 23, with a wax-up.',
  });
  for (const { id, toOrgId } of requests) {
    if (toOrgId === fasterLab.organisation.id) {
      await quotePriceRequest(fasterLab, id, {
        quotePrice: '14400',
        leadDays: 6,
        note: 'Includes the wax-up and one try-in.',
      });
    } else {
      await quotePriceRequest(cheaperLab, id, {
        quotePrice: '12900',
        leadDays: 10,
        note: 'Pressed and hand-layered.',
      });
    }
  }
}

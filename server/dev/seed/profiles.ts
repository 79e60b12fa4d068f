import { ORGANISATION_COLUMNS } from '../../src/accounts/organisations/organisations.repository.js';
import type { Organisation } from '../../src/accounts/organisations/organisations.schemas.js';
import {
  addPhoto,
  updateProfile,
} from '../../src/accounts/organisations/profiles.service.js';
import type { MemberContext } from '../../src/context.js';
import { queryRows, sql } from '../../src/db/query.js';
import type { OrganisationType } from '../../src/shared/roles.js';
import { pickItem } from './actors.js';
import type { DemoClinics } from './clinics.js';
import { storeDemoImage } from './files.js';
import { drawRooms, type Palette } from './roomDrawings.js';
import { seedPartnerHours } from './workingHours.js';

const DESCRIPTIONS: Record<OrganisationType, string> = {
  clinic:
    'General and cosmetic dentistry for adults and children, with same-day appointments for toothache.',
  lab: 'Zirconia and lithium disilicate crowns, bridges and night guards, from impressions or intraoral scans.',
  imaging:
    'Panoramic, cephalometric and CBCT imaging, with results sent to your dentist on the same day.',
  store:
    'Consumables, instruments and restorative materials, delivered to clinics within two working days.',
  academy:
    'Small hands-on courses for dentists and their teams, taught by practising specialists.',
};

const PALETTES: Palette[] = [
  { wall: '#d5e9e7', floor: '#dcc5a4', accent: '#1f9395' },
  { wall: '#f0e4d4', floor: '#c5a788', accent: '#c7694a' },
  { wall: '#d9e2f1', floor: '#c3c9d1', accent: '#3f66a8' },
  { wall: '#e1e8d3', floor: '#d2bb98', accent: '#5f8545' },
  { wall: '#e6dded', floor: '#cfc4b8', accent: '#7a5aa0' },
];

async function listOwnerContexts(
  context: MemberContext,
): Promise<MemberContext[]> {
  const rows = await queryRows<Organisation & { userId: string }>(
    context.db,
    sql`
      SELECT ${ORGANISATION_COLUMNS}, user_id
      FROM organisations JOIN memberships ON organisation_id = id AND role = 'owner'
      -- The seed is one transaction, so now() selects the organisations that it created.
      WHERE organisations.created_at = now()::timestamptz(3)
      ORDER BY type, name`,
  );
  return rows.map(({ userId, ...organisation }) => ({
    ...context,
    userId,
    organisation,
  }));
}

export async function seedProfiles({ nileSmile }: DemoClinics): Promise<void> {
  const owners = await listOwnerContexts(nileSmile.owner);
  for (const [index, owner] of owners.entries()) {
    const { id: organisationId, type } = owner.organisation;
    await updateProfile(owner, { description: DESCRIPTIONS[type] });
    if (type !== 'clinic') {
      await seedPartnerHours(owner);
    }
    for (const drawing of drawRooms(type, pickItem(PALETTES, index))) {
      const file = await storeDemoImage(owner, { organisationId }, drawing);
      await addPhoto(owner, file.id);
    }
  }
}

import { invitationRoutes } from '../modules/invitations/invitations.routes.js';
import { memberRoutes } from '../modules/members/members.routes.js';
import { organisationRoutes } from '../modules/organisations/organisations.routes.js';
import type { Area } from './area.js';

export const organisationsArea: Area = {
  routes: [...organisationRoutes, ...memberRoutes, ...invitationRoutes],
  jobs: [],
};

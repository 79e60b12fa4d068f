import type { OrganisationType, Permission, Role } from '../shared/roles.js';
import { ForbiddenError, InvalidFieldError } from './errors.js';

const NON_ADMINISTRATIVE_PERMISSIONS: Permission[] = [
  'records.read',
  'records.write',
  'money.manage',
  'operations.manage',
];
const OWNER_PERMISSIONS: Permission[] = [
  ...NON_ADMINISTRATIVE_PERMISSIONS,
  'organisation.administer',
];

const CLINIC_PERMISSIONS: Record<Role, Permission[]> = {
  owner: OWNER_PERMISSIONS,
  frontdesk: NON_ADMINISTRATIVE_PERMISSIONS,
  dentist: ['records.read', 'records.write'],
  staff: ['records.read'],
};

const PARTNER_PERMISSIONS: Partial<Record<Role, Permission[]>> = {
  owner: OWNER_PERMISSIONS,
  staff: NON_ADMINISTRATIVE_PERMISSIONS,
};

export function getPermissions(
  role: Role,
  organisationType: OrganisationType,
): Permission[] {
  return organisationType === 'clinic'
    ? CLINIC_PERMISSIONS[role]
    : (PARTNER_PERMISSIONS[role] ?? []);
}

export function hasPermission(
  role: Role,
  organisationType: OrganisationType,
  permission: Permission,
): boolean {
  return getPermissions(role, organisationType).includes(permission);
}

export function assertPermission(
  role: Role,
  organisationType: OrganisationType,
  permission: Permission,
): void {
  if (!hasPermission(role, organisationType, permission)) {
    throw new ForbiddenError(`role ${role} lacks the permission ${permission}`);
  }
}

export function assertRoleExists(
  role: Role,
  organisationType: OrganisationType,
): void {
  if (getPermissions(role, organisationType).length === 0) {
    throw new InvalidFieldError(
      'role',
      'invalid',
      `role ${role} does not exist in organisation type ${organisationType}`,
    );
  }
}

/** Returns true for a dentist, `ownerChoice` for the owner of a clinic, and false for any other member. */
export function resolveTreatsPatients(
  role: Role,
  organisationType: OrganisationType,
  ownerChoice: boolean,
): boolean {
  return (
    role === 'dentist' ||
    (role === 'owner' && organisationType === 'clinic' && ownerChoice)
  );
}

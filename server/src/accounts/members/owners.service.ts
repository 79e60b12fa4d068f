import type { Context } from '../../context.js';
import * as repository from './owners.repository.js';

/** Lists the organisations that would have no owner without the user. */
export function listSoleOwnerships(
  { db }: Context,
  userId: string,
): Promise<repository.SoleOwnership[]> {
  return repository.listSoleOwnerships(db, userId);
}

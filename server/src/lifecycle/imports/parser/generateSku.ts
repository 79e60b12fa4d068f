import { createHash } from 'node:crypto';
import { foldText } from '../../../shared/foldText.js';

/** Depends only on the name, so that importing a list again updates its products. */
export function generateSku(name: string): string {
  const digest = createHash('sha256').update(foldText(name)).digest('hex');
  return `P-${digest.slice(0, 10).toUpperCase()}`;
}

import { i18n } from '../../utils/language/i18n';
import type { Option } from '../common';

const RELATIONS = [
  'son',
  'daughter',
  'spouse',
  'mother',
  'father',
  'sibling',
  'other',
];

/** The API accepts any text, so a relation that is not in RELATIONS is shown as stored. */
export function formatRelation(relation: string): string {
  return i18n.t(`patientView.relations.${relation}`, {
    defaultValue: relation,
  });
}

export function listRelationOptions(): Option<string>[] {
  return RELATIONS.map(value => ({ value, label: formatRelation(value) }));
}

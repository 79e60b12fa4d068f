import type { HealthFile } from '../../services/api/generated';

export type EntryListName = 'allergies' | 'conditions' | 'medications';

type HealthEntries = Pick<HealthFile, EntryListName>;

export interface HealthFileFormValues extends Record<EntryListName, string[]> {
  hasNoKnownAllergies: boolean;
  /** Typed and not yet added. They are saved too, so that an allergy is never dropped for a missed tap. */
  drafts: Record<EntryListName, string>;
}

export function listEntries(entries: string[], draft: string): string[] {
  return [...new Set([...entries, draft.trim()])].filter(Boolean);
}

export function getHealthFileFormValues({
  allergies,
  conditions,
  medications,
}: HealthEntries): HealthFileFormValues {
  return {
    allergies: allergies ?? [],
    hasNoKnownAllergies: allergies?.length === 0,
    conditions,
    medications,
    drafts: { allergies: '', conditions: '', medications: '' },
  };
}

export function getHealthEntries({
  drafts,
  ...values
}: HealthFileFormValues): HealthEntries {
  const allergies = listEntries(values.allergies, drafts.allergies);
  return {
    allergies:
      allergies.length > 0 || values.hasNoKnownAllergies ? allergies : null,
    conditions: listEntries(values.conditions, drafts.conditions),
    medications: listEntries(values.medications, drafts.medications),
  };
}

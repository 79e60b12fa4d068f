import type { HealthFile } from '../../services/api/generated';

export type EntryListName = 'allergies' | 'conditions' | 'medications';

type HealthEntries = Pick<HealthFile, EntryListName>;

interface EntryList {
  entries: string[];
  /** Typed and not yet added. It is saved too, so that an allergy is never dropped for a missed tap. */
  draft: string;
}

export interface HealthFileFormValues extends Record<EntryListName, EntryList> {
  hasNoKnownAllergies: boolean;
}

export function listEntries({ entries, draft }: EntryList): string[] {
  return [...new Set([...entries, draft.trim()])].filter(Boolean);
}

export function getHealthFileFormValues({
  allergies,
  conditions,
  medications,
}: HealthEntries): HealthFileFormValues {
  return {
    allergies: { entries: allergies ?? [], draft: '' },
    hasNoKnownAllergies: allergies?.length === 0,
    conditions: { entries: conditions, draft: '' },
    medications: { entries: medications, draft: '' },
  };
}

export function getHealthEntries(values: HealthFileFormValues): HealthEntries {
  const allergies = listEntries(values.allergies);
  return {
    allergies:
      allergies.length > 0 || values.hasNoKnownAllergies ? allergies : null,
    conditions: listEntries(values.conditions),
    medications: listEntries(values.medications),
  };
}

function hasNoKnownAllergies({ allergies }: HealthEntries): boolean {
  return allergies?.length === 0;
}

/** Applies what the user added to and removed from `original` to `latest`, which a colleague saved meanwhile. */
export function mergeHealthEntries(
  original: HealthEntries,
  edited: HealthEntries,
  latest: HealthEntries,
): HealthEntries {
  function mergeList(name: EntryListName): string[] {
    const originalEntries = original[name] ?? [];
    const editedEntries = edited[name] ?? [];
    const addedEntries = editedEntries.filter(
      entry => !originalEntries.includes(entry),
    );
    const removedEntries = originalEntries.filter(
      entry => !editedEntries.includes(entry),
    );
    return [...new Set([...(latest[name] ?? []), ...addedEntries])].filter(
      entry => !removedEntries.includes(entry),
    );
  }

  const allergies = mergeList('allergies');
  const hasChangedAnswer =
    hasNoKnownAllergies(edited) !== hasNoKnownAllergies(original);
  const isNoneKnown = hasNoKnownAllergies(hasChangedAnswer ? edited : latest);
  return {
    allergies: allergies.length > 0 || isNoneKnown ? allergies : null,
    conditions: mergeList('conditions'),
    medications: mergeList('medications'),
  };
}

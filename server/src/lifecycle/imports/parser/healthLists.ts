import { healthFileChangesSchema } from '../recordLimits.js';
import type { Locale } from '../../../shared/schemas.js';
import {
  findAffirmationLocale,
  parseListCell,
} from '../../exports/listCell.js';
import { checkLimits, InvalidValue, unwrapText } from './cells.js';
import type { RowReader } from './RowReader.js';

type HealthList = 'allergies' | 'conditions' | 'medications';

const UNNAMED_ENTRIES: Record<HealthList, Record<Locale, string>> = {
  allergies: { en: 'Unknown allergy', ar: 'حساسية غير محددة' },
  conditions: { en: 'Unknown condition', ar: 'حالة مرضية غير محددة' },
  medications: { en: 'Unknown medication', ar: 'دواء غير محدد' },
};

// An entry has at most 200 characters, so a longer one is split, at a space where it has one.
const ENTRY_PART = /\S.{0,199}(?=\s|$)|\S{1,200}/gsu;

/** Returns undefined when the patient has not been asked, and at least one entry unless the answer is "none". */
export function readHealthList(
  row: RowReader,
  field: HealthList,
): string[] | undefined {
  const text = row.readOptional(field, unwrapText);
  if (text === undefined) {
    return undefined;
  }
  const locale = findAffirmationLocale(text);
  if (locale) {
    return [UNNAMED_ENTRIES[field][locale]];
  }
  const parts = parseListCell(text).flatMap(
    entry => entry.match(ENTRY_PART) ?? [],
  );
  const entries = checkLimits(
    [...new Set(parts)],
    healthFileChangesSchema.shape[field],
  );
  if (entries instanceof InvalidValue) {
    row.reportProblem(field, entries.code, text);
    return [UNNAMED_ENTRIES[field].en];
  }
  return entries;
}

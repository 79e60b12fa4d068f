import { getFile, getFilePath } from '../../platform/index.js';
import { getLocalDate } from '../../shared/time.js';
import type { ImportOptions, NewImport } from './imports.schemas.js';
import { planPatientImport } from './patientImport.service.js';
import type { ImportPlan, OrganisationContext } from './plan.js';
import { planProductImport } from './productImport.service.js';
import { runParser } from './runParser.js';

/** Reads the file and compares it with the saved records. It can take seconds, so call it outside a transaction. */
export async function planImport(
  context: OrganisationContext,
  { kind, fileId }: NewImport,
  options: ImportOptions,
): Promise<ImportPlan> {
  const file = await getFile(context, fileId);
  const { country, currency, fractionDigits, timeZone } = context.organisation;
  const path = getFilePath(context, file.id, 'original');
  const request = {
    contentType: file.contentType,
    options,
    organisation: { country, currency, fractionDigits },
    today: getLocalDate(context.now, timeZone),
  };
  return kind === 'patients'
    ? planPatientImport(
        context,
        await runParser(path, { ...request, kind }, context.signal),
      )
    : planProductImport(
        context,
        await runParser(path, { ...request, kind }, context.signal),
      );
}

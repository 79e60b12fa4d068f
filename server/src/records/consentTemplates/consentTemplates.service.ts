import type { MemberContext } from '../../context.js';
import { assertBelowLimit, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import * as repository from './consentTemplates.repository.js';
import type {
  ConsentTemplate,
  ConsentTemplateChanges,
  NewConsentTemplate,
} from './consentTemplates.schemas.js';

const MAX_TEMPLATE_COUNT = 50;

export async function getConsentTemplate(
  { db, organisation }: MemberContext,
  id: string,
): Promise<ConsentTemplate> {
  return requireFound(
    await repository.findConsentTemplate(db, organisation.id, id),
    'consent template',
  );
}

async function lockConsentTemplate(
  { db, organisation }: MemberContext,
  id: string,
): Promise<ConsentTemplate> {
  return requireFound(
    await repository.lockConsentTemplate(db, organisation.id, id),
    'consent template',
  );
}

export async function createConsentTemplate(
  { db, organisation }: MemberContext,
  input: NewConsentTemplate,
): Promise<ConsentTemplate> {
  assertBelowLimit(
    await repository.countConsentTemplates(db, organisation.id),
    MAX_TEMPLATE_COUNT,
    'consent templates',
  );
  return repository.insertConsentTemplate(db, organisation.id, input);
}

export async function updateConsentTemplate(
  context: MemberContext,
  id: string,
  { version, ...changes }: ConsentTemplateChanges,
): Promise<ConsentTemplate> {
  const template = await lockConsentTemplate(context, id);
  assertCurrentVersion(template, version);
  return repository.updateConsentTemplate(context.db, {
    ...template,
    ...changes,
  });
}

export async function deleteConsentTemplate(
  context: MemberContext,
  id: string,
): Promise<void> {
  await lockConsentTemplate(context, id);
  await repository.deleteConsentTemplate(context.db, id);
}

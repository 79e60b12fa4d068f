// These types fail the type check when a code of openapi.json has no English message.
// arabic.ts in turn requires every English key.
import type { ErrorCode, FieldErrorCode } from '../../services/api/generated';
import type { englishMessages } from './english';

type MessagesByArea = typeof englishMessages;

/** The keys under `Section` in the messages of any area. */
type SectionKey<Section extends string> = {
  [Area in keyof MessagesByArea]: MessagesByArea[Area] extends Record<
    Section,
    infer Messages
  >
    ? keyof Messages
    : never;
}[keyof MessagesByArea];

type AssertNever<Code extends never> = Code;

export type ErrorCodeWithoutMessage = AssertNever<
  Exclude<ErrorCode, SectionKey<'errors'>>
>;

export type FieldErrorCodeWithoutMessage = AssertNever<
  Exclude<FieldErrorCode, SectionKey<'fieldErrors'>>
>;

import { computeDigest } from '../../shared/digest.js';

export interface PartChanges<Content> {
  changedParts: { key: string; digest: string; content: Content }[];
  removedKeys: string[];
}

/** Returns the key of a `key:digest` pair. */
export function getPartKey(keyedDigest: string): string {
  return keyedDigest.slice(0, keyedDigest.indexOf(':'));
}

/** Returns what a client with `keyedDigests` must store and remove to hold `contentsByKey`. */
export function compareParts<Content>(
  contentsByKey: Map<string, Content>,
  keyedDigests: string[],
): PartChanges<Content> {
  return {
    changedParts: [...contentsByKey]
      .map(([key, content]) => ({
        key,
        digest: computeDigest(JSON.stringify(content)),
        content,
      }))
      .filter(({ key, digest }) => !keyedDigests.includes(`${key}:${digest}`)),
    removedKeys: keyedDigests
      .map(getPartKey)
      .filter(key => !contentsByKey.has(key)),
  };
}

/** My Visit and its prefetch must send the same arguments, since those are part of a cache key. */
export const MY_VISIT_QUERIES = {
  appointments: { limit: 100 },
  requests: { status: 'requested', limit: 100 },
} as const;

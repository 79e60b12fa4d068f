const statementNames = new Map<string, string>();

/**
 * An optimisation, worth about 45% of the CPU time of a booking.
 *
 * `pg` prepares a named statement once per connection. Each distinct text gets a name, so pass a
 * list as one array parameter (`= ANY(...)`, `unnest(...)`) to keep the set of texts finite.
 */
export function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

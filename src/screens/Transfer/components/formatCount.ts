/** Groups the digits as amounts do, in both languages. */
export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** The options of a plural message that shows `{{number}}`. */
export function getCountOptions(count: number) {
  return { count, number: formatCount(count) };
}

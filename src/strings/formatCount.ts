/** Returns "1 reading" or "1,200 readings". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-GB')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

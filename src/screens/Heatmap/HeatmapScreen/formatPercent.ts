/** A dash stands for a topic without attempts. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}

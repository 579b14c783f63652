/** A null `percent` gives a dash. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}

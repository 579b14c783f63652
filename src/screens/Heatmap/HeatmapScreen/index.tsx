export function HeatmapScreen(): null {
  return null;
}

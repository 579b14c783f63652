import clamp from 'lodash/clamp';
import mean from 'lodash/mean';

/**
 * Moves the ascending centers of labels apart so that none overlaps another or leaves 0 to `limit`.
 * Labels that collide form a cluster, which stays centered on the positions that it labels.
 */
export function spreadPositions(positions: number[], labelSize: number, limit: number): number[] {
  function spreadCluster(cluster: number[]): number[] {
    const clusterSize = cluster.length * labelSize;
    const start = clamp(mean(cluster) - clusterSize / 2, 0, limit - clusterSize);
    return cluster.map((_, index) => start + (index + 0.5) * labelSize);
  }
  const isColliding = (first: number[], second: number[]): boolean =>
    Math.min(...spreadCluster(second)) - Math.max(...spreadCluster(first)) < labelSize;

  const clusters: number[][] = [];
  for (const position of positions) {
    let cluster = [position];
    while (isColliding(clusters[clusters.length - 1] ?? [], cluster)) {
      cluster = [...(clusters.pop() ?? []), ...cluster];
    }
    clusters.push(cluster);
  }
  return clusters.flatMap(spreadCluster);
}

/** Whether a line has a local minimum at `index` that is steep enough to cross a label above it. */
export function isSteepMinimum(
  yCoordinates: number[],
  index: number,
  labelHeight: number,
): boolean {
  const [previous, current, next] = [-1, 0, 1].map(offset => yCoordinates[index + offset]);
  if (previous === undefined || current === undefined || next === undefined) {
    return false;
  }
  return current > (previous + next) / 2 && current - Math.min(previous, next) > labelHeight;
}

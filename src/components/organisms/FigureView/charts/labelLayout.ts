import mean from 'lodash/mean';

/**
 * Moves ascending `positions` apart to at least `minDistance`. Labels that collide form a cluster,
 * which stays centered on the positions that it labels.
 */
export function spreadPositions(positions: number[], minDistance: number): number[] {
  const spreadCluster = (cluster: number[]): number[] =>
    cluster.map((_, index) => mean(cluster) + (index - (cluster.length - 1) / 2) * minDistance);
  const isColliding = (first: number[], second: number[]): boolean =>
    Math.min(...spreadCluster(second)) - Math.max(...spreadCluster(first)) < minDistance;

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

/** Whether a line dips at `index` of its y coordinates, so that a label is clear only below it. */
export function isValley(yCoordinates: number[], index: number): boolean {
  const [previous, current, next] = [-1, 0, 1].map(offset => yCoordinates[index + offset]);
  return (
    previous !== undefined &&
    current !== undefined &&
    next !== undefined &&
    current > (previous + next) / 2
  );
}

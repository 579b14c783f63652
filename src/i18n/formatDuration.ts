export function splitDuration(totalSec: number): { minutes: number; seconds: number } {
  return { minutes: Math.floor(totalSec / 60), seconds: totalSec % 60 };
}

/** Minutes and seconds, such as `60:00` or `09:05`. */
export function formatDuration(totalSec: number): string {
  const { minutes, seconds } = splitDuration(totalSec);
  return [minutes, seconds].map(part => String(part).padStart(2, '0')).join(':');
}

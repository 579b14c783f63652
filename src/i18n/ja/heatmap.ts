import type { heatmap as english } from '../en/heatmap';
import type { JapaneseTable } from '../japaneseTable';

export const heatmap: JapaneseTable<typeof english> = {};

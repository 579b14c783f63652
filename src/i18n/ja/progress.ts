import type { progress as english } from '../en/progress';
import type { JapaneseTable } from '../japaneseTable';

export const progress: JapaneseTable<typeof english> = {};

import type { plan as english } from '../en/plan';
import type { JapaneseTable } from '../japaneseTable';

export const plan: JapaneseTable<typeof english> = {};

import type { home as english } from '../en/home';
import type { JapaneseTable } from '../japaneseTable';

export const home: JapaneseTable<typeof english> = {};

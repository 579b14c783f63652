import type { settings as english } from '../en/settings';
import type { JapaneseTable } from '../japaneseTable';

export const settings: JapaneseTable<typeof english> = {};

import type { backup as english } from '../en/backup';
import type { JapaneseTable } from '../japaneseTable';

export const backup: JapaneseTable<typeof english> = {};

import type { bookmarks as english } from '../en/bookmarks';
import type { JapaneseTable } from '../japaneseTable';

export const bookmarks: JapaneseTable<typeof english> = {};

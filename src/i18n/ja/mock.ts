import type { mock as english } from '../en/mock';
import type { JapaneseTable } from '../japaneseTable';

export const mock: JapaneseTable<typeof english> = {};

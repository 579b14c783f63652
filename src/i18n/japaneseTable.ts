/** The Japanese table for an English one: the same keys, less the singular forms. */
export type JapaneseTable<EnglishTable> = {
  [
    Key in keyof EnglishTable as Key extends `${string}_one` ? never : Key
  ]: EnglishTable[Key] extends string ? string : JapaneseTable<EnglishTable[Key]>;
};

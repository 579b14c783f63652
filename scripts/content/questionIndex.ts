import path from 'node:path';

import type { Problem } from './problem';
import { readTextFile } from './readFiles';

const COMMENT_PATTERN = /\/\/.*|\/\*[^]*?\*\//g;
const IMPORT_PATTERN = /import (\w+) from ['"]\.\/questions\/(.+?)['"]/g;
const ARRAY_PATTERN = /export const questionFiles[^=]*=\s*\[([^\]]*)\]/;

/**
 * Checks that `indexFile` lists each of `questionFiles` once and imports nothing else.
 * It is read as text: importing it would throw at the first invalid JSON file.
 */
export function findIndexProblems(indexFile: string, questionFiles: string[]): Problem[] {
  const { value, problem } = readTextFile(indexFile);
  if (problem !== undefined) {
    return [{ file: indexFile, ...problem }];
  }
  const source = value.replace(COMMENT_PATTERN, '');
  const identifiersByFileName = new Map(
    Array.from(source.matchAll(IMPORT_PATTERN), ([, identifier, name = '']) => [name, identifier]),
  );
  const listedIdentifiers = ARRAY_PATTERN.exec(source)?.[1]?.match(/\w+/g) ?? [];
  const fileNames = questionFiles.map(file => path.basename(file));

  const listingMessages = fileNames.flatMap(name => {
    const identifier = identifiersByFileName.get(name);
    const count = listedIdentifiers.filter(listed => listed === identifier).length;
    return count === 1 ? [] : [`lists questions/${name} ${count} times; expected once`];
  });
  const importMessages = [...identifiersByFileName.keys()]
    .filter(name => !fileNames.includes(name))
    .map(name => `imports questions/${name}, which does not exist`);

  return [...listingMessages, ...importMessages].map(message => ({ file: indexFile, message }));
}

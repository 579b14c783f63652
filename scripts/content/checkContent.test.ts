import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { buildContentFiles, writeTemporaryFiles } from '../../test/contentFiles';

function runCheck(directory) {
  const script = path.join(__dirname, 'checkContent.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', script, directory], { encoding: 'utf8' });
}

it('exits with 0 and prints the question count for valid content', () => {
  expect(runCheck(writeTemporaryFiles(buildContentFiles()))).toMatchObject({
    status: 0,
    stdout: 'Content check passed: 16 questions.\n',
  });
});

it('exits with 1 and prints the problems for invalid content', () => {
  const files = buildContentFiles();
  files['questions/alpha.json'][0].choices.pop();
  expect(runCheck(writeTemporaryFiles(files))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('alpha.json: alpha-0: choices: has 3 items; expected 4\n'),
  });
});

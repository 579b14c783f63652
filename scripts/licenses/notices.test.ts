import { dependencies } from '../../package.json';
import { fonts, libraries } from '../../src/screens/Settings/LicensesScreen/licenseNotices.json';
import { getPackageDirectory, readFontNotices, readPackageNotice, unwrapText } from './notices';

const FULL_LINE = 'Permission is hereby granted, free of charge, to any person obtaining';

describe('unwrapText', () => {
  it('joins a wrapped line of prose', () => {
    expect(unwrapText(`${FULL_LINE}\r\n  a copy.\r\n`)).toBe(`${FULL_LINE} a copy.`);
  });

  it.each([
    ['a heading', `PREAMBLE\n${FULL_LINE}`],
    ['a paragraph', `${FULL_LINE}\n\nThe above`],
    ['a list item', `${FULL_LINE}\n1) Neither`],
  ])('keeps the break at %s', (_name, text) => {
    expect(unwrapText(text)).toBe(text);
  });
});

it.each([
  ['/app/node_modules/@scope/name/lib/index.js', '/app/node_modules/@scope/name'],
  ['/app/node_modules/outer/node_modules/inner/a.js', '/app/node_modules/outer/node_modules/inner'],
  ['/app/src/index.ts', undefined],
])('maps %s to the package directory %s', (sourcePath, expectedDirectory) => {
  expect(getPackageDirectory(sourcePath)).toBe(expectedDirectory);
});

describe('the output of `npm run licenses`', () => {
  it('has the current notice of every direct dependency', () => {
    const notices = Object.keys(dependencies).map(name =>
      readPackageNotice(`node_modules/${name}`),
    );

    expect(libraries).toEqual(expect.arrayContaining(notices));
  });

  it('has the current notice of every font', () => {
    expect(fonts).toEqual(readFontNotices('assets/licenses'));
  });
});

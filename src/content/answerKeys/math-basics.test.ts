import isEqual from 'lodash/isEqual';
import sum from 'lodash/sum';
import unzip from 'lodash/unzip';
import zipWith from 'lodash/zipWith';

import {
  extractNumbers,
  getChoiceTexts,
  getFigure,
  getKeyText,
  getStem,
} from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

type Matrix = number[][];

const IDENTITY_MATRIX: Matrix = [
  [1, 0],
  [0, 1],
];

function parseFraction(text: string): number {
  const [numerator, denominator = 1] = extractNumbers(text);
  return numerator / denominator;
}

/** Parses one bracketed row per line, such as "[ -3/2  2 ]". */
function parseMatrix(text: string): Matrix {
  return text.split('\n').map(line => (line.match(/-?\d+(?:\/\d+)?/g) ?? []).map(parseFraction));
}

function getMatrices(questionId: string): Matrix[] {
  return getFigure(questionId, 'code').code.split('\n\n').map(parseMatrix);
}

function computeDotProduct(left: number[], right: number[]): number {
  return sum(zipWith(left, right, (leftValue, rightValue) => leftValue * rightValue));
}

function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  return left.map(row => unzip(right).map(column => computeDotProduct(row, column)));
}

/** Evaluates a sum of terms such as "x² + 3xy" at (`x`, `y`). */
function evaluatePolynomial(polynomial: string, x: number, y: number): number {
  const termValues = polynomial.split(' + ').map(term => {
    const [coefficient = 1] = extractNumbers(term);
    const variables = term.replace(/([xy])²/g, '$1$1').match(/[xy]/g) ?? [];
    return variables.reduce((product, name) => product * (name === 'x' ? x : y), coefficient);
  });
  return sum(termValues);
}

describe.each(LANGUAGES)('math-basics answer keys (%s)', language => {
  test('math-basics-01: the key is the dot product of the two vectors', () => {
    const vectors = getStem('math-basics-01', language).match(/\(.+?\)/g) ?? [];
    const [left = [], right = []] = vectors.map(extractNumbers);

    expect(extractNumbers(getKeyText('math-basics-01', language))).toEqual([
      computeDotProduct(left, right),
    ]);
  });

  test('math-basics-02: the key is the matrix product AB', () => {
    const [left = [], right = []] = getMatrices('math-basics-02');

    expect(parseMatrix(getKeyText('math-basics-02', language))).toEqual(
      multiplyMatrices(left, right),
    );
  });

  test('math-basics-03: the key is the only choice whose product with A is the identity matrix', () => {
    const [matrix = []] = getMatrices('math-basics-03');
    const inverses = getChoiceTexts('math-basics-03', language).filter(choice =>
      isEqual(multiplyMatrices(matrix, parseMatrix(choice)), IDENTITY_MATRIX),
    );

    expect(inverses).toEqual([getKeyText('math-basics-03', language)]);
  });

  test('math-basics-05: the key is the partial derivative with respect to x at the given point', () => {
    const stem = getStem('math-basics-05', language);
    const [, polynomial = ''] = stem.match(/f\(x, y\) = ([\dxy² +]+)/) ?? [];
    const [x, y] = extractNumbers(stem).slice(-2);
    // A central difference is exact for a polynomial of degree 2, whatever the step size.
    const derivative =
      (evaluatePolynomial(polynomial, x + 1, y) - evaluatePolynomial(polynomial, x - 1, y)) / 2;

    expect(extractNumbers(getKeyText('math-basics-05', language))).toEqual([derivative]);
  });

  test('math-basics-06: the key is the size of the union', () => {
    const [countA, countB, intersectionCount] = extractNumbers(getStem('math-basics-06', language));

    expect(extractNumbers(getKeyText('math-basics-06', language))).toEqual([
      countA + countB - intersectionCount,
    ]);
  });
});

/** `correctCount` correct results followed by `wrongCount` wrong ones. */
export function buildResults(correctCount: number, wrongCount: number) {
  return [...Array(correctCount).fill(true), ...Array(wrongCount).fill(false)];
}

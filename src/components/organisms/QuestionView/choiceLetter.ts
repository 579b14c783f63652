/** The letter of the choice that is shown at `displayIndex`. */
export function getChoiceLetter(displayIndex: number): string {
  return 'ABCD'.charAt(displayIndex);
}

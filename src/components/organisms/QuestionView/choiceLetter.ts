/** The letter of the choice at `position` in display order. */
export function getChoiceLetter(position: number): string {
  return 'ABCD'.charAt(position);
}

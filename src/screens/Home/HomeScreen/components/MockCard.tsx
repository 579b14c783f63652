export function MockCard(): null {
  return null;
}

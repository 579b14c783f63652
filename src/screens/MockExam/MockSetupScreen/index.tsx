export function MockSetupScreen(): null {
  return null;
}

export function BookmarksScreen(): null {
  return null;
}

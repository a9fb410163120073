export function InnerShrineListScreen(): null {
  return null;
}

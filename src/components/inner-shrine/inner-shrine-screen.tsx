export function InnerShrineScreen(): null {
  return null;
}

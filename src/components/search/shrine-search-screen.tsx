export function ShrineSearchScreen(): null {
  return null;
}

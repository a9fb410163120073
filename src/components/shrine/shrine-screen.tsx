export function ShrineScreen(): null {
  return null;
}

export function WantedListScreen(): null {
  return null;
}

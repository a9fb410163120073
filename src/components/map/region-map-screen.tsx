export function RegionMapScreen(): null {
  return null;
}

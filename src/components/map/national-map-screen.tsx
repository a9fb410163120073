export function NationalMapScreen(): null {
  return null;
}

export function DataSourcesScreen(): null {
  return null;
}

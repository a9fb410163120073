export function BulkEntryScreen(): null {
  return null;
}

export function LocationPermissionRow(): null {
  return null;
}

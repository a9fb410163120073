export function FakeDatePicker(): null {
  return null;
}

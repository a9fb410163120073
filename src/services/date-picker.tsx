export type DatePickerProps = object;
export function NativeDatePicker(): null {
  return null;
}

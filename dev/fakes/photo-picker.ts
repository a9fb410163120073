export function createPreviewPhotoPicker(): object {
  return {};
}

export function SealPhotoRow(_props: { shrineId: string }): null {
  return null;
}

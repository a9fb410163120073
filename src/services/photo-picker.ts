export type PhotoPicker = object;
export const nativePhotoPicker: PhotoPicker = {};

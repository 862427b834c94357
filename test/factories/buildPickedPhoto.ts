import type { PickedPhoto } from '@/domain/services/PhotoPicker';

export function buildPickedPhoto(fileName: string, width = 3000, height = 4000): PickedPhoto {
  return { uri: `file:///cache/ImagePicker/${fileName}`, fileName, width, height };
}

/** Builds 1.jpg, 2.jpg, and so on. */
export function buildPickedPhotos(photoCount: number): PickedPhoto[] {
  return Array.from({ length: photoCount }, (_, index) => buildPickedPhoto(`${index + 1}.jpg`));
}

import type { PhotoPicker, PickedPhoto } from '@/domain/services/PhotoPicker';

import { createTemporaryPhoto } from './browserTemporaryPhotos';

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos({ slots }) {
    const files = await chooseImageFiles(slots.length > 1);
    return Promise.all(files.slice(0, slots.length).map(toPickedPhoto));
  },
  // A browser keeps the page alive while its file dialog is open.
  takePendingSelection: async () => null,
};

function chooseImageFiles(multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

/** Reads the size from the file's header. It is 0 × 0 for an unreadable file, as on iOS. */
function toPickedPhoto(file: File): Promise<PickedPhoto> {
  const uri = createTemporaryPhoto(file);
  const image = new Image();
  return new Promise((resolve) => {
    image.onload = image.onerror = () =>
      resolve({ uri, fileName: file.name, width: image.naturalWidth, height: image.naturalHeight });
    image.src = uri;
  });
}

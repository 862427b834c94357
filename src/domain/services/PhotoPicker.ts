import type { Size } from '@/domain/scanner/types';

/** The slots that the picked photos fill, in order. */
export interface ImportTarget {
  deckId: string;
  slots: number[];
}

/** A temporary copy of a library photo. Its size is not positive when its header is unreadable. */
export interface PickedPhoto extends Size {
  uri: string;
  fileName: string | null;
}

export interface PhotoSelection {
  target: ImportTarget;
  photos: PickedPhoto[];
}

export interface PhotoPicker {
  /** Resolves to at most one photo for each slot of `target`, and to none when cancelled. */
  pickPhotos(target: ImportTarget): Promise<PickedPhoto[]>;
  /** Returns, once, the selection that was made after Android destroyed the app's activity. */
  takePendingSelection(): Promise<PhotoSelection | null>;
}

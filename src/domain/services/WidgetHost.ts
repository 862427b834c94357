import type { WidgetSnapshot } from '@/domain/widget/WidgetSnapshot';

/** The id of a bundled asset, or the URI of a stored image. */
export type WidgetImageSource = number | string;

/** The Home Screen widgets, and the storage that the app shares with them. */
export interface WidgetHost {
  listImageFileNames(): Promise<string[]>;
  /** Writes the whole file or nothing. Rejects with `StorageFullError` when the disk is full. */
  copyImage(source: WidgetImageSource, fileName: string): Promise<void>;
  deleteImage(fileName: string): Promise<void>;
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  reloadWidgets(): Promise<void>;
  /** Asks the launcher to add a widget, and resolves to false if it cannot. Absent on iOS. */
  requestPin?(): Promise<boolean>;
}

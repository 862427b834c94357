import type { Database } from '@/domain/repositories/Database';
import type { Clock } from '@/domain/services/Clock';
import type { ImageStorage } from '@/domain/services/ImageStorage';
import type { Imaging } from '@/domain/services/Imaging';
import type { RandomSource } from '@/domain/services/RandomSource';
import type { TemporaryPhotos } from '@/domain/services/TemporaryPhotos';

/** The part of the app's services that deck operations use. */
export interface DeckServices {
  database: Database;
  clock: Clock;
  random: RandomSource;
  imageStorage: ImageStorage;
  imaging: Imaging;
  temporaryPhotos: TemporaryPhotos;
}

export type HapticEvent = 'shuffle' | 'deal' | 'pick' | 'ignoredTap';

export interface Haptics {
  play(event: HapticEvent): void;
}

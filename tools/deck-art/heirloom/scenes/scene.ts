import type { Shape } from '../../drawing/shape';

type Layers = (Shape | Shape[])[];

export interface Scene {
  behind: Layers;
  inFront?: Layers;
  /** Defaults to true. Set it to false for a subject that does not stand on the ground. */
  castsShadow?: boolean;
  baseline?: number;
  scale?: number;
}

/** Scene factories by card number. */
export type SceneTable = Record<number, () => Scene>;

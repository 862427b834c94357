import type { Shape } from '../../drawing/shape';

type Layers = (Shape | Shape[])[];

interface Scene {
  behind: Layers;
  inFront?: Layers;
  /** Defaults to true. Set it to false for a subject that does not stand on the ground. */
  castsShadow?: boolean;
  offsetX?: number;
  baseline?: number;
  scale?: number;
  /** In degrees, about the midpoint of the baseline. */
  rotation?: number;
}

/** Scene factories by card number. */
export type SceneTable = Record<number, () => Scene>;

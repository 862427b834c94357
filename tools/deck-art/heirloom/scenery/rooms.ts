import {
  addMirrorImage,
  applyStyle,
  createFlat,
  createLine,
  createPatch,
  createSolid,
  type Shape,
} from '../../drawing/shape';
import { getCyclicItem, getPolarPoint, interpolate, type Point, repeat } from '../../geometry/math';
import {
  traceArch,
  traceEllipse,
  traceLeaf,
  traceRay,
  traceRectangle,
  traceTube,
} from '../../geometry/paths';
import { createRandom } from '../../geometry/random';
import { CARD_PATH, CENTER_X } from '../../raster/canvas';
import { mixColors } from '../../raster/color';

const WALL_STYLE = { depth: 0.8 };
const OPENING_TOP = 150;
const OPENING_RADIUS = 262;

export function drawWallpaper(color: string): Shape[] {
  const motifs = repeat(13 * 15, (index) => {
    const column = index % 13;
    const center: Point = [
      CENTER_X + (column - 6) * 56,
      Math.floor(index / 13) * 72 + (column % 2) * 36,
    ];
    return [
      traceLeaf(center, 22, 10, -90),
      ...[-140, -40].map((angle) => traceLeaf(center, 16, 7, angle)),
      traceLeaf(center, 10, 5, 90),
    ];
  });
  const stripes = repeat(13, (index) => `M${index * 56 + 11} 0V950`);
  const tint = mixColors(color, '#fffdf4', 0.5);
  return [
    createFlat(CARD_PATH, color, 0.1, { ...WALL_STYLE, hatchAngle: 90 }),
    createLine(stripes, tint, 1.6),
    createPatch(motifs, tint),
  ];
}

export function drawStoneWall(color: string): Shape[] {
  const random = createRandom(8);
  const blocks = repeat(18 * 8, (index) => {
    const row = Math.floor(index / 8);
    const corner: Point = [(index % 8) * 104 - (row % 2) * 52, row * 52 + 8];
    const tint = mixColors(color, '#fffdf4', random(0, 0.26));
    return createFlat(traceRectangle(corner, 100, 48, 6), tint, random(0.02, 0.14), {
      hatchAngle: random(-60, -30),
    });
  });
  return applyStyle([createFlat(CARD_PATH, color, 0.2), ...blocks], { depth: 0.9 });
}

export function drawPlankWall(color: string): Shape[] {
  const planks = repeat(9, (index) =>
    createFlat(
      traceRectangle([index * 84 - 3, 0], 84, 950),
      mixColors(color, '#fffdf4', (index % 3) * 0.1),
      0.1,
      {
        texture: 'grain',
        hatchAngle: 90,
      },
    ),
  );
  const beam = createFlat(
    traceRectangle([0, 180], 750, 46),
    mixColors(color, '#87593a', 0.45),
    0.2,
    {
      texture: 'grain',
      hatchAngle: 0,
    },
  );
  const nails = repeat(9, (index) => traceEllipse([index * 84 + 39, 203], 3.5));
  return applyStyle([...planks, beam, createPatch(nails, 'black')], WALL_STYLE);
}

/** A round arch of dressed stone, with `view` showing through it. */
export function drawArchway(view: Shape[]): Shape[] {
  const opening = traceArch([CENTER_X, OPENING_TOP], OPENING_RADIUS, 950);
  const center: Point = [CENTER_X, OPENING_TOP + OPENING_RADIUS];
  const joints = [
    ...repeat(15, (index) =>
      traceRay(center, OPENING_RADIUS, OPENING_RADIUS + 28, 180 + (index * 180) / 14),
    ),
    ...repeat(14, (index) => `M${index % 2 ? 85 : 637} ${472 + Math.floor(index / 2) * 60}h28`),
  ];
  const surround = traceArch([CENTER_X, OPENING_TOP - 28], OPENING_RADIUS + 28, 950);
  return [
    createFlat(surround, '#efe3c8', 0.08, { depth: 0.5 }),
    createLine(joints, 'ink', 1.1, { depth: 0.5 }),
    ...view.map((shape) => ({ ...shape, clipPaths: shape.clipPaths ?? [opening] })),
    createLine(opening, 'ink', 1.6, { depth: 0.3 }),
  ];
}

export function drawVelvet(color: string): Shape[] {
  const folds = repeat(13, (index) =>
    createSolid(traceRectangle([index * 44 + 86, 100], 50, 860), color, {
      hatchAngle: 90,
      depth: 0.7,
      halfShading: true,
    }),
  );
  return [createFlat(CARD_PATH, color, 0.1, { depth: 0.7 }), ...folds];
}

/** Leaded panes around a rose window that forms a halo behind the subject. */
export function drawStainedGlass(): Shape[] {
  const random = createRandom(36);
  const center: Point = [CENTER_X, OPENING_TOP + OPENING_RADIUS];
  const panes = repeat(13 * 21, (index) => {
    const [column, row] = [index % 13, Math.floor(index / 13)];
    const top = `M${CENTER_X + (column - 6 + (row % 2) / 2) * 48} ${104 + row * 36}`;
    return createFlat(`${top}l24 36l-24 36l-24-36Z`, mixColors('#9db4cf', '#dfe6e2', random()));
  });
  const petals = repeat(20, (index) =>
    createFlat(traceLeaf(center, 226, 62, index * 18), index % 2 ? '#f9e6a8' : '#f3cf86'),
  );
  const roundels = repeat(36, (index) =>
    createFlat(
      traceEllipse(getPolarPoint(center, 245, index * 10), 13),
      index % 2 ? '#d98a7c' : '#f9e6a8',
    ),
  );
  const rose = [
    createFlat(traceEllipse(center, OPENING_RADIUS), '#6f82b0'),
    createFlat(traceEllipse(center, 228), '#a9bcd8'),
  ];
  return applyStyle([...panes, ...rose, ...roundels, ...petals], { depth: 0.6 });
}

export function drawCurtains(color: string): Shape[] {
  const folds = repeat(6, (index) => {
    const fraction = 1 - index / 5;
    const [top, tie, hem] = [
      interpolate(30, 196, fraction),
      interpolate(34, 66, fraction),
      interpolate(30, 108, fraction),
    ];
    return [
      createSolid(traceTube(`M${tie} 470Q${hem} 560 ${hem} 830`, 12, 25), color, {
        hatchAngle: 90,
      }),
      createSolid(
        traceTube(`M${top} 20C${top} 220 ${tie + 70 * fraction} 400 ${tie} 478`, 50, 12),
        color,
        { hatchAngle: 100 },
      ),
    ];
  });
  const tieBack = [
    createSolid(traceTube('M30 462Q56 484 84 468', 13, 11), 'gold'),
    createLine('M80 472V512', 'gold', 3),
    createSolid('M75 520L69 560H91L85 520Z', 'gold', { hatchAngle: 90 }),
    createSolid(traceEllipse([80, 516], 8), 'gold'),
  ];
  return applyStyle(addMirrorImage([...folds, ...tieBack]), { depth: 0.3 });
}

export function drawBookshelves(): Shape[] {
  const random = createRandom(26);
  const colors = ['#8fae9a', '#d9c08e', '#93a9c4', '#b9a184', '#a9bb90', '#e6d7ae', '#7f9c94'];
  const shelves = repeat(5, (row) => {
    const shelfY = 170 + row * 152;
    const books: Shape[] = [];
    for (let x = 36; x < 710;) {
      const [width, height] = [random(20, 38), random(92, 128)];
      const bands = [14, 22, height - 16].map(
        (offset) => `M${x + 2} ${shelfY - height + offset}h${width - 4}`,
      );
      books.push(
        createSolid(
          traceRectangle([x, shelfY - height], width, height, 3),
          getCyclicItem(colors, random(0, 7)),
          { hatchAngle: 90, halfShading: true },
        ),
        createLine(bands, '#f8e7ae', 2.2),
      );
      x += width + 1;
    }
    return [
      ...books,
      createFlat(traceRectangle([0, shelfY], 750, 16), '#c9a06e', 0.12, { hatchAngle: 0 }),
    ];
  });
  return applyStyle([createFlat(CARD_PATH, '#8a735c', 0.3), ...shelves], WALL_STYLE);
}

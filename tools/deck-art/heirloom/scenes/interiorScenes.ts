import { placeProp } from '../scenery/depth';
import {
  drawCandle,
  drawCobweb,
  drawHorseshoe,
  drawLaceCloth,
  drawLantern,
  drawSack,
  drawStraw,
  drawTable,
  drawTiledFloor,
  drawVase,
} from '../scenery/furniture';
import {
  drawArchway,
  drawBookshelves,
  drawCurtains,
  drawPlankWall,
  drawStainedGlass,
  drawStoneWall,
  drawVelvet,
  drawWallpaper,
} from '../scenery/rooms';
import { drawGlow, drawNightStars, drawSky, drawSunbeams } from '../scenery/sky';
import { drawHills } from '../scenery/terrain';
import { drawBough } from '../scenery/trees';
import type { SceneTable } from './scene';

export const INTERIOR_SCENES: SceneTable = {
  // Coffin
  8: () => ({
    behind: [
      drawStoneWall('#b9b4bc'),
      drawArchway(drawStainedGlass()),
      drawTiledFloor('#8f8a9c'),
      drawCurtains('violet'),
    ],
  }),
  // Bouquet
  9: () => ({
    behind: [
      drawWallpaper('#ead9b4'),
      drawArchway([drawSky('day'), ...drawHills(730, 60)]),
      drawLaceCloth('#7fa383'),
      drawCurtains('red'),
    ],
    inFront: [placeProp(drawVase(), [375, 898], 0.98, 0)],
    baseline: 828,
    scale: 1,
    castsShadow: false,
  }),
  // Whip
  11: () => ({
    behind: [
      drawPlankWall('#ecd6ac'),
      placeProp(drawLantern(), [110, 226], 1, 0.3),
      placeProp(drawHorseshoe(), [600, 120], 1, 0.3),
      drawTable('#d9c6a4'),
      drawStraw(),
    ],
  }),
  // Mice
  23: () => ({
    behind: [
      drawStoneWall('#d9cdb4'),
      drawGlow([375, 560], 400, '#fffbe6', 0.85),
      drawCobweb(),
      placeProp(drawLantern(), [206, 40], 1, 0.3),
      drawTable(),
      placeProp(drawSack(), [100, 800], 1.15, 0.55),
    ],
  }),
  // Heart
  24: () => ({
    behind: [
      drawWallpaper('#c5dbe0'),
      drawArchway([drawSky('gold'), ...drawSunbeams([375, 560])]),
      drawLaceCloth('#e9b4ac'),
      drawCurtains('blue'),
    ],
  }),
  // Ring
  25: () => ({
    behind: [
      drawWallpaper('#e9a49c'),
      drawArchway([...drawVelvet('#40598c'), drawGlow([375, 520], 300, '#a9bfe0', 0.5)]),
      drawLaceCloth('#b8564c'),
    ],
  }),
  // Book
  26: () => ({
    behind: [
      drawBookshelves(),
      drawGlow([375, 580], 420, '#fff6d8', 0.7),
      drawTable(),
      placeProp(drawCandle(), [76, 830], 0.95, 0.25),
    ],
  }),
  // Letter
  27: () => ({
    behind: [
      drawWallpaper('#86b0ac'),
      drawArchway([drawSky('night'), ...drawNightStars(27), ...drawHills(740, 60, '#3f5686')]),
      drawTable('#c99462'),
      placeProp(drawCandle(), [672, 812], 1.2, 0.25),
    ],
  }),
  // Key
  33: () => ({
    behind: [
      drawStoneWall('#b9c4a8'),
      drawArchway([...drawPlankWall('#3f6a78'), drawGlow([375, 540], 300, '#bfe0dc', 0.4)]),
      drawTable('#d9cdb4'),
      placeProp(drawBough('summer'), [714, 84], 1, 0.25),
    ],
  }),
};

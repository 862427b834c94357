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
import { drawCloud, drawFlock, drawGlow, drawSky, drawSunbeams } from '../scenery/sky';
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
      drawPlankWall('#b4cfc4'),
      placeProp(drawLantern(), [120, 226], 1.25, 0.3),
      placeProp(drawHorseshoe(), [600, 120], 1, 0.3),
      drawGlow([375, 600], 360, '#fffbe6', 0.7),
      drawTable('#d9c6a4'),
      placeProp(drawSack(), [96, 812], 0.9, 0.55),
      drawStraw(),
    ],
  }),
  // Mice
  23: () => ({
    behind: [
      drawStoneWall('#4f6470'),
      drawGlow([206, 140], 330, '#ffe9b0', 0.55),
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
      placeProp(drawCandle(), [86, 840], 1.1, 0.25),
    ],
    offsetX: -20,
    baseline: 876,
    rotation: 7.5,
  }),
  // Letter
  27: () => ({
    behind: [
      drawWallpaper('#86b0ac'),
      drawArchway([
        drawSky('dusk'),
        ...drawCloud([250, 380], 240, '#fdeae0'),
        drawFlock([470, 340], 3),
        ...drawHills(600, 70, '#8f93c0'),
      ]),
      drawTable('#c99462'),
      placeProp(drawCandle(), [664, 850], 1.45, 0.25),
    ],
    offsetX: -34,
    baseline: 896,
    scale: 0.92,
    rotation: 7,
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

import {
  drawBalustrade,
  drawBridge,
  drawCastle,
  drawPicketFence,
  drawRotunda,
  drawUrn,
} from '../scenery/buildings';
import { placeProp } from '../scenery/depth';
import { drawTiledFloor } from '../scenery/furniture';
import { drawFern, drawFlowerScatter, drawRoseBush, drawWildflowers } from '../scenery/plants';
import { drawCloud, drawFlock, drawRainbow, drawSky } from '../scenery/sky';
import { drawFields, drawGround, drawHills, drawTrack } from '../scenery/terrain';
import { drawBough, drawBush, drawPoplar, drawTree } from '../scenery/trees';
import { drawLake, drawLilyPads } from '../scenery/water';
import type { SceneTable } from './scene';

export const GARDEN_SCENES: SceneTable = {
  // House
  4: () => ({
    behind: [
      drawSky('day'),
      drawCloud([150, 330], 280),
      drawCloud([620, 260], 260),
      drawFlock([540, 130], 3),
      drawHills(670, 60),
      placeProp(drawPoplar('summer'), [76, 770], 1.25, 0.65),
      placeProp(drawTree(), [670, 770], 1.35, 0.65),
      drawGround(780, 'lawn'),
      drawPicketFence(812),
      drawTrack('M375 780Q370 880 380 990', 220),
    ],
    inFront: [
      placeProp(drawRoseBush('rose'), [70, 944], 0.9, 0.2),
      placeProp(drawRoseBush('red'), [680, 944], -0.9, 0.2),
    ],
  }),
  // Child
  13: () => ({
    behind: [
      drawSky('day'),
      drawRainbow([470, 720], 420),
      drawCloud([120, 420], 240),
      drawCloud([630, 230], 220),
      drawHills(680, 50),
      placeProp(drawTree('blossom'), [640, 760], 1, 0.66),
      placeProp(drawBush(), [90, 764], 1, 0.66),
      drawGround(770, 'lawn'),
      drawPicketFence(776),
      drawFlowerScatter(796, 'white', 'gold'),
    ],
    inFront: [
      placeProp(drawWildflowers('white', 'rose'), [70, 944], 1.05, 0.2),
      placeProp(drawWildflowers('gold', 'white'), [680, 944], -0.9, 0.2),
    ],
  }),
  // Garden
  20: () => ({
    behind: [
      drawSky('day'),
      drawCloud([140, 300], 260),
      drawCloud([620, 250], 250),
      drawFlock([520, 130], 4),
      drawHills(660, 50),
      placeProp(drawTree('blossom'), [70, 740], 1.5, 0.75),
      placeProp(drawTree('blossom'), [680, 740], -1.5, 0.75),
      drawGround(740, 'lawn'),
      drawTrack('M375 720V990', 620),
    ],
    inFront: [
      placeProp(drawWildflowers('red', 'gold'), [70, 944], 0.85, 0.2),
      placeProp(drawWildflowers('rose', 'violet'), [680, 944], -0.85, 0.2),
    ],
  }),
  // Man
  28: () => ({
    behind: [
      drawSky('day'),
      drawCloud([140, 330], 270),
      drawHills(640, 70),
      drawFields(668),
      placeProp(drawCastle(), [590, 664], 0.8, 0.76),
      placeProp(drawPoplar(), [170, 770], 1.05, 0.66),
      drawTiledFloor('#c9c4b4'),
      drawBalustrade(780),
      placeProp(drawUrn('red'), [92, 800], 1.1, 0.4),
      placeProp(drawBough('summer'), [714, 84], 1, 0.25),
    ],
    baseline: 896,
    scale: 1.08,
  }),
  // Woman
  29: () => ({
    behind: [
      drawSky('dawn'),
      drawCloud([130, 330], 250),
      drawHills(650, 60),
      placeProp(drawTree(), [70, 712], 0.85, 0.78),
      drawLake(690),
      placeProp(drawRotunda(), [150, 706], 0.8, 0.7),
      drawTiledFloor('#e2c4b4'),
      drawBalustrade(780),
      placeProp(drawUrn('rose'), [660, 800], 1.1, 0.4),
      placeProp(drawBough('blossom'), [714, 84], 1, 0.25),
    ],
    baseline: 896,
    scale: 1.08,
  }),
  // Lily
  30: () => ({
    behind: [
      drawSky('deep'),
      drawCloud([620, 250], 240),
      drawHills(690, 60, '#a9c4d0'),
      placeProp(drawPoplar(), [70, 730], 0.8, 0.7),
      placeProp(drawTree(), [680, 730], 0.7, 0.72),
      drawLake(722),
      placeProp(drawBridge(), [580, 742], 0.8, 0.68),
      placeProp(drawLilyPads(), [110, 790], 0.55, 0.55),
      drawGround(838, 'lawn'),
    ],
    inFront: [
      placeProp(drawFern(), [70, 944], 0.8, 0.2),
      placeProp(drawWildflowers('violet', 'blue'), [680, 944], -0.9, 0.2),
    ],
  }),
};

import {
  drawCastle,
  drawChurch,
  drawFence,
  drawPicketFence,
  drawRotunda,
  drawVillage,
  drawWindmill,
} from '../scenery/buildings';
import { placeProp } from '../scenery/depth';
import {
  drawFern,
  drawFlowerScatter,
  drawHaystack,
  drawRoseBush,
  drawToadstools,
  drawWheatField,
  drawWildflowers,
} from '../scenery/plants';
import {
  drawCloud,
  drawFlock,
  drawLowSun,
  drawRainbow,
  drawSky,
  drawSnowfall,
  drawSunbeams,
} from '../scenery/sky';
import {
  drawFields,
  drawGround,
  drawHills,
  drawPeaks,
  drawRocks,
  drawTrack,
} from '../scenery/terrain';
import {
  drawBirch,
  drawBough,
  drawBush,
  drawFir,
  drawFirWood,
  drawPoplar,
  drawTree,
} from '../scenery/trees';
import { drawLake, drawSailboat } from '../scenery/water';
import type { SceneTable } from './scene';

export const COUNTRY_SCENES: SceneTable = {
  // Rider
  1: () => ({
    behind: [
      drawSky('day'),
      drawCloud([600, 300], 300),
      drawCloud([130, 370], 230),
      drawFlock([520, 150], 5),
      drawHills(630, 70),
      drawFields(664),
      placeProp(drawCastle(), [620, 640], 0.72, 0.8),
      drawGround(776, 'meadow'),
      drawTrack('M720 764C560 790 700 860 0 884', 130),
    ],
    inFront: [placeProp(drawWildflowers('red', 'white'), [680, 944], -1.0, 0.2)],
  }),
  // Clover
  2: () => ({
    behind: [
      drawSky('gold'),
      drawLowSun([620, 590]),
      drawCloud([130, 330], 260),
      drawCloud([620, 230], 220),
      drawHills(670, 50, '#d3d6c2'),
      drawFields(700),
      drawGround(800, 'meadow'),
      drawFlowerScatter(810, 'white', 'gold'),
    ],
    inFront: [
      placeProp(drawWildflowers('white'), [70, 944], 0.95, 0.2),
      placeProp(drawWildflowers('gold', 'white'), [680, 944], -0.9, 0.2),
    ],
  }),
  // House
  4: () => ({
    behind: [
      drawSky('day'),
      drawCloud([150, 330], 280),
      drawCloud([620, 260], 260),
      drawFlock([500, 120], 4),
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
  // Tree
  5: () => ({
    behind: [
      drawSky('day'),
      drawCloud([620, 240], 260),
      drawCloud([110, 300], 200),
      drawHills(690, 50),
      drawFields(722),
      placeProp(drawVillage(), [590, 748], 0.55, 0.72),
      placeProp(drawHaystack(), [130, 790], 0.36, 0.66),
      drawGround(816, 'meadow'),
      drawFlowerScatter(826, 'white', 'red'),
    ],
    inFront: [
      placeProp(drawToadstools(), [70, 944], 1.1, 0.1),
      placeProp(drawWildflowers('blue', 'white'), [680, 944], -1.0, 0.2),
    ],
  }),
  // Snake
  7: () => ({
    behind: [
      drawSky('gold'),
      drawCloud([140, 320], 250),
      drawFlock([570, 470], 4),
      drawHills(650, 80, '#cfcdb4'),
      drawFields(690),
      placeProp(drawRotunda(), [610, 700], 0.7, 0.74),
      placeProp(drawPoplar(), [96, 740], 0.85, 0.7),
      placeProp(drawPoplar(), [140, 744], 0.6, 0.7),
      drawGround(750, 'sand'),
      placeProp(drawRocks(), [620, 790], 1.3, 0.5),
      placeProp(drawBough('summer'), [714, 84], 1, 0.25),
    ],
    inFront: [
      placeProp(drawFern(), [70, 944], 1.0, 0.2),
      placeProp(drawRocks(), [650, 932], 0.6, 0.2),
    ],
  }),
  // Scythe
  10: () => ({
    behind: [
      drawSky('gold'),
      drawCloud([600, 230], 270),
      drawCloud([120, 290], 190),
      drawFlock([90, 520], 4),
      drawHills(650, 46, '#d3d6c2'),
      placeProp(drawWindmill(), [632, 676], 0.85, 0.75),
      drawWheatField(660),
      drawGround(790, 'stubble'),
    ],
    inFront: [
      placeProp(drawWildflowers('red', 'blue'), [70, 944], 1.0, 0.2),
      placeProp(drawWildflowers('red'), [680, 944], -0.9, 0.2),
    ],
  }),
  // Birds
  12: () => ({
    behind: [
      drawSky('dawn'),
      drawCloud([130, 330], 250),
      drawHills(730, 60),
      drawFields(764),
      placeProp(drawVillage(), [570, 800], 0.5, 0.72),
      drawGround(868, 'meadow'),
      drawFlowerScatter(874, 'white', 'rose'),
      placeProp(drawBough('blossom'), [714, 84], 1, 0.25),
    ],
    castsShadow: false,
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
  // Fox
  14: () => ({
    behind: [
      drawSky('dusk'),
      drawHills(640, 70, '#d5d3e4'),
      drawFirWood(716, 0.5, 0.9),
      drawFirWood(752, 0.62, 0.76),
      drawGround(764, 'snow'),
      placeProp(drawBirch(), [676, 800], -1, 0.55),
      placeProp(drawBirch(), [62, 786], 0.9, 0.6),
      drawSnowfall(),
    ],
    inFront: [placeProp(drawRocks('#eef2f6'), [90, 934], 0.7, 0.3)],
  }),
  // Bear
  15: () => ({
    behind: [
      drawSky('dawn'),
      drawCloud([620, 220], 220),
      drawPeaks(
        [
          [130, 350],
          [610, 320],
          [390, 400],
        ],
        800,
      ),
      drawFirWood(730, 0.42, 0.88),
      drawFirWood(782, 0.56, 0.72),
      placeProp(drawFir(), [690, 790], 1.5, 0.55),
      drawGround(780, 'heath'),
    ],
    inFront: [
      placeProp(drawFern(), [70, 944], 0.9, 0.2),
      placeProp(drawToadstools(), [650, 930], 0.9, 0.1),
    ],
  }),
  // Dog
  18: () => ({
    behind: [
      drawSky('day'),
      drawCloud([130, 300], 230),
      drawHills(640, 60),
      drawFields(672),
      placeProp(drawVillage(), [590, 690], 0.62, 0.74),
      drawGround(786, 'meadow'),
      drawFence(800),
      placeProp(drawBough('autumn'), [714, 84], 1, 0.25),
    ],
    inFront: [
      placeProp(drawWildflowers('gold', 'white'), [70, 944], 1.05, 0.2),
      placeProp(drawWildflowers('blue'), [680, 944], -0.9, 0.2),
    ],
  }),
  // Tower
  19: () => ({
    behind: [
      drawSky('dusk'),
      drawLowSun([150, 606]),
      drawCloud([600, 380], 290, '#fdeae0'),
      drawCloud([130, 300], 210, '#fdeae0'),
      drawFlock([510, 200], 6),
      drawHills(690, 60, '#c4bfd8'),
      drawLake(706, ['#ffe8c8', '#c9c8de', '#a9b4d4']),
      placeProp(drawSailboat(), [630, 748], 0.46, 0.7),
      drawGround(806, 'heath'),
      drawTrack('M375 830C380 900 300 900 280 990', 130),
    ],
    inFront: [
      placeProp(drawRocks(), [96, 930], 0.9, 0.2),
      placeProp(drawWildflowers('violet', 'white'), [680, 944], -0.95, 0.2),
    ],
  }),
  // Mountain
  21: () => ({
    behind: [
      drawSky('dusk'),
      drawSunbeams([375, 520]),
      drawCloud([610, 330], 300),
      drawCloud([130, 400], 260),
      drawFlock([540, 160], 3),
      drawPeaks(
        [
          [90, 500],
          [680, 470],
        ],
        800,
      ),
      drawGround(820, 'heath'),
    ],
    inFront: [
      placeProp(drawRocks(), [620, 934], 0.8, 0.2),
      placeProp(drawWildflowers('blue', 'white'), [70, 944], 0.8, 0.2),
    ],
    castsShadow: false,
  }),
  // Crossroads
  22: () => ({
    behind: [
      drawSky('dawn'),
      drawCloud([130, 320], 260),
      drawCloud([610, 250], 270, '#dfe0e6'),
      drawFlock([540, 380], 4),
      drawHills(590, 70),
      placeProp(drawCastle(), [130, 590], 0.55, 0.82),
      drawFields(610),
      placeProp(drawVillage(), [610, 606], 0.48, 0.8),
      drawGround(720, 'meadow'),
    ],
    inFront: [
      placeProp(drawWildflowers('red', 'white'), [70, 944], 1.05, 0.2),
      placeProp(drawWildflowers('blue', 'gold'), [680, 944], -1.05, 0.2),
    ],
    castsShadow: false,
    baseline: 924,
  }),
  // Cross
  36: () => ({
    behind: [
      drawSky('dusk'),
      drawSunbeams([375, 470]),
      drawCloud([120, 360], 260, '#fdeae0'),
      drawCloud([630, 270], 250, '#fdeae0'),
      drawHills(700, 70, '#c4bfd8'),
      placeProp(drawChurch(), [570, 762], 0.8, 0.72),
      placeProp(drawPoplar(), [96, 780], 1.1, 0.62),
      placeProp(drawPoplar(), [146, 776], 0.75, 0.68),
      placeProp(drawPoplar(), [680, 780], 0.9, 0.62),
      drawGround(780, 'heath'),
    ],
    inFront: [
      placeProp(drawWildflowers('white'), [70, 944], 0.9, 0.2),
      placeProp(drawWildflowers('violet', 'white'), [680, 944], -0.9, 0.2),
    ],
  }),
};

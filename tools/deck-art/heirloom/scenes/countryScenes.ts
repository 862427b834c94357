import { drawCastle, drawFence, drawVillage, drawWindmill } from '../scenery/buildings';
import { placeProp } from '../scenery/depth';
import {
  drawFlowerScatter,
  drawHaystack,
  drawToadstools,
  drawWheatField,
  drawWildflowers,
} from '../scenery/plants';
import { drawCloud, drawFlock, drawSky, drawSunbeams } from '../scenery/sky';
import { drawFields, drawGround, drawHills, drawTrack } from '../scenery/terrain';
import { drawBough } from '../scenery/trees';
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
      drawSunbeams([375, 640]),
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
  // Scythe
  10: () => ({
    behind: [
      drawSky('day'),
      drawCloud([600, 230], 270),
      drawCloud([120, 290], 190),
      drawFlock([510, 120], 4),
      drawHills(650, 46),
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
  // Crossroads
  22: () => ({
    behind: [
      drawSky('dawn'),
      drawCloud([130, 320], 260),
      drawCloud([610, 250], 270, '#dfe0e6'),
      drawFlock([540, 130], 4),
      drawHills(590, 70),
      placeProp(drawCastle(), [216, 604], 0.55, 0.82),
      drawFields(610),
      placeProp(drawVillage(), [520, 622], 0.46, 0.8),
      drawGround(720, 'meadow'),
    ],
    inFront: [
      placeProp(drawWildflowers('red', 'white'), [70, 944], 1.05, 0.2),
      placeProp(drawWildflowers('blue', 'gold'), [680, 944], -1.05, 0.2),
    ],
    castsShadow: false,
    baseline: 924,
  }),
};

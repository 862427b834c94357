import { drawChurch, drawRotunda } from '../scenery/buildings';
import { placeProp } from '../scenery/depth';
import { drawFern, drawToadstools, drawWildflowers } from '../scenery/plants';
import {
  drawCloud,
  drawFlock,
  drawLowSun,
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
import { drawBirch, drawBough, drawFir, drawFirWood, drawPoplar } from '../scenery/trees';
import { drawLake, drawSailboat } from '../scenery/water';
import type { SceneTable } from './scene';

export const WILDERNESS_SCENES: SceneTable = {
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
  // Fox
  14: () => ({
    behind: [
      drawSky('dusk'),
      drawHills(640, 70, '#d5d3e4'),
      drawFirWood(716, 0.5, 0.9),
      drawFirWood(752, 0.62, 0.76),
      placeProp(drawBirch(), [690, 800], -1, 0.55),
      placeProp(drawBirch(), [54, 786], 0.9, 0.6),
      drawGround(764, 'snow'),
      drawSnowfall(),
    ],
    inFront: [placeProp(drawRocks('#eef2f6'), [90, 934], 0.7, 0.3)],
    scale: 0.98,
    offsetX: 8,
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
    baseline: 892,
    scale: 1.02,
  }),
  // Mountain
  21: () => ({
    behind: [
      drawSky('deep'),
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
      drawGround(872, 'meadow'),
      placeProp(drawRocks(), [620, 934], 0.8, 0.2),
      placeProp(drawWildflowers('blue', 'white'), [70, 944], 0.8, 0.2),
    ],
    castsShadow: false,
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

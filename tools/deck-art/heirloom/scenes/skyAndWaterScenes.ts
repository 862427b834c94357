import { drawLighthouse, drawVillage, drawWindmill } from '../scenery/buildings';
import { placeProp } from '../scenery/depth';
import { drawHaystack, drawReeds } from '../scenery/plants';
import {
  drawCloud,
  drawFlock,
  drawGlow,
  drawLowSun,
  drawNightStars,
  drawSky,
  drawSunbeams,
} from '../scenery/sky';
import { drawFields, drawGround, drawHills, drawRocks } from '../scenery/terrain';
import { drawFir } from '../scenery/trees';
import {
  drawBubbles,
  drawLake,
  drawLilyPads,
  drawSailboat,
  drawSeaweed,
  drawShell,
  drawWaves,
} from '../scenery/water';
import type { SceneTable } from './scene';

export const SKY_AND_WATER_SCENES: SceneTable = {
  // Ship
  3: () => ({
    behind: [
      drawSky('deep'),
      drawCloud([120, 400], 300),
      drawCloud([630, 290], 270),
      drawFlock([520, 150], 5),
      placeProp(drawSailboat(), [80, 690], 0.4, 0.85),
      drawWaves(684, 850),
    ],
    inFront: [drawWaves(846, 950)],
    castsShadow: false,
    baseline: 892,
  }),
  // Clouds
  6: () => ({
    behind: [
      drawSky('deep'),
      drawSunbeams([90, 330]),
      drawGlow([720, 460], 520, '#4a5470', 0.75),
      drawHills(800, 50),
      drawFields(830),
      placeProp(drawWindmill(), [130, 866], 0.55, 0.6),
      placeProp(drawVillage(), [560, 880], 0.5, 0.6),
      drawGround(922, 'meadow'),
    ],
    castsShadow: false,
    baseline: 842,
  }),
  // Stars
  16: () => ({
    behind: [
      drawSky('night'),
      drawGlow([375, 530], 360, '#cfdcf0', 0.75),
      drawNightStars(16),
      drawHills(838, 50, '#3f5686'),
      drawLake(846, ['#7890b4', '#48679a', '#2f4a7c']),
      drawGlow([375, 900], 90, '#ffe9a8', 0.7),
      placeProp(drawSailboat(), [560, 900], 0.5, 0.3),
    ],
    castsShadow: false,
    baseline: 812,
    scale: 0.96,
  }),
  // Stork
  17: () => ({
    behind: [
      drawSky('deep'),
      drawCloud([610, 280], 260),
      drawCloud([110, 300], 220),
      drawFlock([520, 140], 3),
      drawHills(690, 40),
      drawFields(712),
      drawLake(762),
      placeProp(drawLilyPads(), [250, 806], 0.5, 0.5),
      drawGround(858, 'lawn'),
    ],
    inFront: [placeProp(drawReeds(), [60, 944], 0.8, 0.2)],
    baseline: 892,
  }),
  // Sun
  31: () => ({
    behind: [
      drawSky('deep'),
      drawSunbeams([375, 530]),
      drawGlow([375, 550], 430, '#fff6d0'),
      drawCloud([90, 760], 300),
      drawCloud([660, 740], 280),
      drawHills(838, 40),
      drawFields(862),
      placeProp(drawVillage(), [590, 896], 0.48, 0.62),
      placeProp(drawHaystack(), [120, 926], 0.36, 0.5),
      placeProp(drawHaystack(), [180, 920], 0.28, 0.55),
    ],
    castsShadow: false,
    baseline: 822,
    scale: 0.96,
  }),
  // Moon
  32: () => ({
    behind: [
      drawSky('night'),
      drawGlow([340, 540], 400, '#b4c6e2', 0.6),
      drawNightStars(32),
      drawCloud([620, 270], 260, '#8496c0'),
      drawCloud([110, 780], 260, '#8496c0'),
      drawHills(868, 46, '#3f5686'),
      drawGround(900, 'night'),
      placeProp(drawVillage('#ffd75e'), [570, 916], 0.62, 0.3),
      placeProp(drawFir('#2f5358'), [80, 940], 0.55, 0.1),
      placeProp(drawFir('#2f5358'), [130, 944], 0.38, 0.1),
    ],
    castsShadow: false,
    baseline: 836,
    scale: 0.98,
  }),
  // Fish
  34: () => ({
    behind: [
      drawSky('day'),
      drawCloud([590, 190], 240),
      drawHills(286, 36),
      placeProp(drawSailboat(), [190, 296], 0.6, 0.5),
      drawLake(292, ['#d4ece8', '#a6d4d4', '#6cabb8']),
      drawBubbles(34),
      drawGround(904, 'sand'),
      placeProp(drawRocks(), [540, 920], 0.7, 0.5),
      placeProp(drawShell(), [250, 926], 0.8, 0.3),
      placeProp(drawSeaweed(1), [76, 940], 1.1, 0.4),
      placeProp(drawSeaweed(2), [676, 940], 0.95, 0.4),
    ],
    castsShadow: false,
  }),
  // Anchor
  35: () => ({
    behind: [
      drawSky('day'),
      drawLowSun([230, 660]),
      drawCloud([130, 340], 250),
      drawCloud([620, 250], 240),
      drawFlock([520, 370], 4),
      drawWaves(672, 820),
      placeProp(drawLighthouse(), [620, 694], 0.9, 0.62),
      drawGround(822, 'sand'),
    ],
    inFront: [
      drawGround(884, 'sand'),
      placeProp(drawShell(), [110, 922], 0.9, 0.1),
      placeProp(drawRocks(), [650, 930], 0.7, 0.2),
    ],
  }),
};

import { Quaternion, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { hangHoop, strapsOf, type Apparatus } from '../../figure/hoop';
import { performerFor } from '../../figure/performer';
import { JOINTS, poseSkeleton } from '../../figure/skeleton';
import { backdrop } from '../backdrop';
import { frame, project, stillAzimuths } from '../camera';
import { createRenderer, stage } from '../render';
import { buildScene } from '../scene';

const SIZE = { width: 80, height: 100 };
const COARSE_CELL = 0.03;

const apparatus: Apparatus = { radius: 0.475, strapCount: 1 };
const offCentre = {
  position: new Vector3(0.7, -1.2, 0.3),
  rotation: new Quaternion(),
};
const pose = {
  body: poseSkeleton(
    offCentre,
    JOINTS.map(({ relaxed }) => relaxed)
  ),
  hoop: hangHoop(apparatus, 0, 0),
  straps: strapsOf(apparatus),
  contacts: [],
};
const scene = stage(buildScene(pose, performerFor('amazon'), COARSE_CELL));
const picture = createRenderer(SIZE)(scene, 0, frame(scene.subject, [0]));

test('the framing holds the whole figure and hoop all through a spin', () => {
  const azimuths = [0, 60, 120, 180, 240, 300];
  const framing = frame(scene.subject, azimuths);
  for (const azimuth of azimuths) {
    for (const { positions } of scene.subject) {
      const points = project(positions, azimuth, framing, SIZE);
      const columns = points.filter((_, i) => i % 3 === 0);
      const rows = points.filter((_, i) => i % 3 === 1);
      expect(columns.every((x) => x > 0 && x < SIZE.width)).toBe(true);
      expect(rows.every((y) => y > 0 && y < SIZE.height)).toBe(true);
    }
  }
});

test('the figure is much brighter than the stage behind her', () => {
  expect(Math.max(...picture)).toBeGreaterThan(2 * Math.max(...backdrop(SIZE)));
});

test('the sides of a picture are the stage colour of the app', () => {
  for (let row = 0; row < SIZE.height; row++) {
    for (const column of [0, SIZE.width - 1]) {
      const pixel = 3 * (row * SIZE.width + column);
      expect(picture.slice(pixel, pixel + 3)).toEqual(
        Uint8Array.of(0x1a, 0x1a, 0x2e)
      );
    }
  }
});

test('the first picture is taken from the angle that the pose asks for', () => {
  expect(stillAzimuths(-40)[0]).toBe(-40);
});

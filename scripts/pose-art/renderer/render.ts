/** Draws a scene to RGB bytes on the CPU. */
import { Sphere } from 'three';
import type { Model } from '../figure/model';
import { backdrop } from './backdrop';
import { extentOf, project, type Framing } from './camera';
import { lightVertices, studio } from './lighting';
import { Raster } from './raster';
import { resolve } from './resolve';
import type { Scene } from './scene';
import { lightReach, skyReach } from './shadows';
import type { Size } from './sizes';

export interface Staged {
  subject: Model[];
  models: Model[];
  bounds: Sphere;
  sky: Float32Array[];
}

type Renderer = (
  scene: Staged,
  azimuth: number,
  framing: Framing
) => Uint8Array;

/** Does the work that all views of a scene share. */
export function stage({ subject, rigging }: Scene): Staged {
  const models = [...subject, ...rigging];
  const bounds = extentOf(subject).getBoundingSphere(new Sphere());
  return { subject, models, bounds, sky: skyReach(models, bounds) };
}

export function createRenderer(size: Size): Renderer {
  const raster = new Raster(2 * size.width, 2 * size.height);
  const emptyStage = backdrop(size);
  return ({ models, bounds, sky }, azimuth, framing) => {
    const lights = studio(azimuth);
    const key = lightReach(models, lights.key, bounds);
    const layers = models.map((model, m) => ({
      model,
      points: project(model.positions, azimuth, framing, raster),
      light: lightVertices(model, lights, key[m], sky[m]),
    }));
    raster.clear();
    layers.forEach(({ model, points }, m) =>
      raster.draw(points, model.triangles, m)
    );
    const pixels = emptyStage.slice();
    resolve(raster, layers, pixels);
    return new Uint8Array(pixels.buffer);
  };
}

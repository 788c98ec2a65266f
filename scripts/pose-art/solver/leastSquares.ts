/** Levenberg-Marquardt minimisation, with a finite-difference Jacobian. */
import { CholeskyDecomposition, Matrix } from 'ml-matrix';

type Residuals = (values: number[]) => number[];
/**
 * Gives the residuals that apply around a point. Searching for collisions once
 * a point, not once a slope, is what makes solving quick.
 */
export type Problem = (around: number[]) => Residuals;

export interface Fit {
  values: number[];
  cost: number;
}

const NUDGE = 1e-6;
const DAMPING = { first: 10, most: 1e7, afterGain: 0.35, afterLoss: 4 };
/** A step that gains less than this share of the cost is the last. */
const LEAST_GAIN = 1e-4;

function dot(a: number[], b: number[]): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

function evaluate(problem: Problem, values: number[]) {
  const residualsOf = problem(values);
  const residuals = residualsOf(values);
  return { values, residualsOf, residuals, cost: dot(residuals, residuals) };
}

function curvatureOf(slopes: number[][]): Matrix {
  const curvature = new Matrix(slopes.length, slopes.length);
  for (let i = 0; i < slopes.length; i++) {
    for (let j = 0; j <= i; j++) {
      const product = dot(slopes[i], slopes[j]);
      curvature.set(i, j, product).set(j, i, product);
    }
  }
  return curvature;
}

export function minimise(
  problem: Problem,
  start: number[],
  maxSteps: number
): Fit {
  let best = evaluate(problem, start);
  let damping = DAMPING.first;
  for (let step = 0; step < maxSteps; step++) {
    const { values, residualsOf, residuals, cost } = best;
    const slopes = values.map((value, i) =>
      residualsOf(values.with(i, value + NUDGE)).map(
        (residual, row) => (residual - residuals[row]) / NUDGE
      )
    );
    const downhill = Matrix.columnVector(
      slopes.map((column) => -dot(column, residuals))
    );
    const curvature = curvatureOf(slopes);
    const diagonal = curvature.diag();
    while (best.cost === cost && damping < DAMPING.most) {
      diagonal.forEach((entry, i) => curvature.set(i, i, entry + damping));
      const move = new CholeskyDecomposition(curvature).solve(downhill);
      const next = evaluate(
        problem,
        values.map((value, i) => value + move.get(i, 0))
      );
      damping *= next.cost < cost ? DAMPING.afterGain : DAMPING.afterLoss;
      if (next.cost < cost) best = next;
    }
    if (cost - best.cost < LEAST_GAIN * best.cost) break;
  }
  return { values: best.values, cost: best.cost };
}

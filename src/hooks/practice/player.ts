import { focusManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { untilNextSecond } from '@/rules/practice/readings';
import {
  isOver,
  runAt,
  startRun,
  type Plan,
  type Run,
} from '@/rules/practice/timeline';

interface Moment {
  /** It keeps its identity from tick to tick, until a step ends or a control is used. */
  run: Run;
  now: number;
  /** Another app is in front, or the screen is locked. */
  isAway: boolean;
}

/** A run on the phone's clock. */
export interface Player {
  moment: StoreApi<Moment>;
  /** Applies one of the timeline's moves, such as `pause`, at this instant. */
  apply: (move: (run: Run, now: number) => Run) => void;
  /** Keeps `moment` up to date, until the function that it gives is called. */
  follow: () => () => void;
}

export function createPlayer(plan: Plan): Player {
  // Not `performance.now()`, which stands still while a phone sleeps.
  const start = Date.now();
  const moment = createStore<Moment>(() => ({
    run: startRun(plan, start),
    now: start,
    isAway: false,
  }));

  function apply(move: (run: Run, now: number) => Run): void {
    const now = Date.now();
    const run = runAt(move(moment.getState().run, now), now);
    moment.setState({ run, now, isAway: !focusManager.isFocused() });
  }

  function follow(): () => void {
    const tick = (): void => apply(runAt);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stops = [
      moment.subscribe(({ run, now }) => {
        clearTimeout(timer);
        if (run.pausedAt === null && !isOver(run))
          timer = setTimeout(tick, untilNextSecond(run, now));
      }),
      // Timers stop in the background, so coming back is a tick too.
      focusManager.subscribe(tick),
      () => clearTimeout(timer),
    ];
    tick();
    return () => stops.forEach((stop) => stop());
  }

  return { moment, apply, follow };
}

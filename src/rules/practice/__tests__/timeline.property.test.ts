import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from '../../__tests__/fixtures';
import { countdown, summarize, untilNextSecond } from '../readings';
import { recordedHolds } from '../recording';
import {
  back,
  goTo,
  next,
  pause,
  REPEATS,
  resume,
  runAt,
  setRepeat,
} from '../timeline';
import { at, runOf } from './runs';

const hold = fc.integer({ min: 1, max: 40 });
const plans = fc
  .array(fc.option(hold), { minLength: 1, maxLength: 8 })
  .chain((holds) =>
    fc.record({
      holds: fc.constant(holds),
      from: fc.nat(holds.length - 1),
      countIn: fc.constantFrom(0, 5, 10, 20),
      repeat: fc.constantFrom(...REPEATS),
    })
  );

const TAPS = {
  next,
  back,
  pause,
  resume,
  goTo: (run, now, { step }) => goTo(run, now, step % run.steps.length),
  setRepeat: (run, now, { repeat }) => setRepeat(run, now, repeat),
};

const events = fc.array(
  fc.record({
    // Now and then the user is away for up to an hour.
    wait: fc.oneof({ arbitrary: fc.nat(30), weight: 9 }, fc.nat(3600)),
    tap: fc.constantFrom(...Object.keys(TAPS)),
    step: fc.nat(7),
    repeat: fc.constantFrom(...REPEATS),
  }),
  { maxLength: 25, size: 'max' }
);

/** The same rules, as someone with a stopwatch would follow them: a second at a time. */
function stopwatch({ holds, from, countIn, repeat }) {
  const watch = {
    index: from,
    countIn,
    repeat,
    held: 0,
    total: 0,
    paused: false,
  };
  const isOver = () => watch.index === holds.length;
  const enter = (index) => Object.assign(watch, { index, held: 0 });

  function moveOn() {
    if (watch.repeat === 'step') return enter(watch.index);
    enter(watch.index + 1);
    if (isOver() && watch.repeat === 'flow') enter(0);
  }

  function tick() {
    if (watch.paused || isOver()) return;
    if (watch.countIn > 0) {
      watch.countIn--;
      return;
    }
    watch.total++;
    if (++watch.held === holds[watch.index]) moveOn();
  }

  const taps = {
    next() {
      if (watch.countIn > 0) watch.countIn = 0;
      else if (!isOver()) moveOn();
    },
    back: () => enter(Math.max(watch.index - 1, 0)),
    pause: () => (watch.paused = true),
    resume: () => (watch.paused = false),
    goTo: ({ step }) => enter(step % holds.length),
    setRepeat: (event) => (watch.repeat = event.repeat),
  };

  function read() {
    const { index, held, total } = watch;
    const shown = watch.countIn || (holds[index] ? holds[index] - held : held);
    return { index, total, ...(!isOver() && { shown }) };
  }
  return { tick, taps, read };
}

test('after any taps and absences, a run is where a stopwatch says it is', () => {
  fc.assert(
    fc.property(plans, events, (plan, happenings) => {
      const watch = stopwatch(plan);
      let run = runOf(plan.holds, plan);
      let now = at(0);
      for (const event of happenings) {
        for (let second = 0; second < event.wait; second++) watch.tick();
        watch.taps[event.tap](event);
        now += event.wait * 1000;
        run = TAPS[event.tap](run, now, event);

        const seen = runAt(run, now);
        expect({
          index: seen.index,
          shown: countdown(seen, now),
          total: summarize(seen, now).seconds,
        }).toMatchObject(watch.read());
      }
    }),
    { ...SEEDED, numRuns: 300 }
  );
});

test('an hour of late ticks ends where one look after the hour does', () => {
  const delays = fc.array(fc.nat(2500), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(hold, { minLength: 1 }), delays, (holds, late) => {
      const start = runOf(holds, { repeat: 'flow', countIn: 5 });
      let ticked = start;
      for (let now = at(0), tick = 0; now < at(3600); tick++) {
        ticked = runAt(ticked, now);
        now += untilNextSecond(ticked, now) + late[tick % late.length];
      }
      expect(runAt(ticked, at(3600))).toEqual(runAt(start, at(3600)));
    }),
    SEEDED
  );
});

test('each recorded step starts within half a second of its tap', () => {
  const gaps = fc.array(fc.integer({ min: 1000, max: 60_000 }), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(gaps, (between) => {
      let run = runOf(between.map(() => null));
      let now = at(0);
      for (const gap of between) run = next(run, (now += gap));

      const holds = [...recordedHolds(run).values()];
      const total = holds.reduce((sum, seconds) => sum + seconds, 0);
      expect(Math.abs(at(total) - now)).toBeLessThanOrEqual(500);
    }),
    SEEDED
  );
});

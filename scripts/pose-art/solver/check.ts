/** Says whether a solved pose is sound and, if not, everything at fault. */
import type { Vector3 } from 'three';
import { HOUR, hoursBetween, nearestHour } from '../figure/hoop';
import { axisOf, DEG, JOINTS } from '../figure/skeleton';
import { barClearance, overlaps, skinAround } from './collide';
import type { Contact } from './contacts';
import type { Goals } from './format';
import { LIMITS, type Measure } from './limits';
import { aims, contactGap, imbalance, rangeExcesses } from './measure';
import type { Rig } from './rig';
import { freeFallAt } from './support';

type Reading = [culprit: string, value: number];

export interface Fault {
  measure: Measure;
  limit: number;
  /** Worst first. */
  culprits: Reading[];
}

const MM_PER_METRE = 1000;

/** A grip must be exact; other parts may meet a little off the named site. */
function airGap(contact: Contact, rig: Rig): number {
  if (contact.kind === 'touch') return 0;
  const miss = contactGap(contact, rig).length();
  if (contact.hand || contact.kind !== 'bar') return miss;
  const skin = skinAround(contact.site.locate(rig.body), rig);
  return Math.min(miss, barClearance(skin, rig));
}

const onClock = (hour: number) => (((hour + 11) % 12) + 1).toFixed(1);

function inWords({ x, y, z }: Vector3): string {
  const depth = Math.round(Math.atan2(Math.abs(z), Math.hypot(x, y)) / DEG);
  const side = z > 0 ? 'near' : 'far';
  return `${onClock(Math.atan2(x, y) / HOUR)} and ${depth} deg ${side}`;
}

function drifts(goals: Goals, rig: Rig): Reading[] {
  return aims(goals, rig)
    .filter(({ name }) => name !== 'gaze')
    .map(({ name, actual, wanted }) => [
      `${name} points to ${inWords(actual)}`,
      actual.angleTo(wanted) / DEG,
    ]);
}

function slides({ contacts }: Goals, { body, hoop }: Rig): Reading[] {
  return contacts
    .filter((contact) => contact.kind === 'bar')
    .map(({ line, site, hour }) => {
      const landed = nearestHour(hoop, site.locate(body));
      return [
        `${line} lands on ${onClock(landed)}`,
        Math.abs(hoursBetween(hour, landed)),
      ];
    });
}

function judge(
  measure: Measure,
  readings: Reading[],
  limit = LIMITS[measure].most
): Fault {
  const culprits = readings
    .filter(([, value]) => value > limit || Number.isNaN(value))
    .sort((a, b) => b[1] - a[1]);
  return { measure, limit, culprits };
}

/** Empty when the pose passes. */
export function check(goals: Goals, rig: Rig): Fault[] {
  const inMm = (culprit: string, metres: number): Reading => [
    culprit,
    MM_PER_METRE * metres,
  ];
  const { contacts } = goals;
  const gaps = contacts.map((each) => inMm(each.line, airGap(each, rig)));
  const misses = contacts.map((each) =>
    inMm(each.line, contactGap(each, rig).length())
  );
  const falls = goals.heldBy.map((each) =>
    inMm(each.line, freeFallAt(each, rig)(rig))
  );
  const depths = overlaps(rig).map(({ name, depth }) => inMm(name, depth));
  const excesses = rangeExcesses(rig.values).map((excess, i): Reading => [
    JOINTS[i].name,
    excess / DEG,
  ]);
  const tilt = Math.acos(Math.min(1, axisOf(rig.hoop, 0, 1, 0).y)) / DEG;
  return [
    judge('gap', gaps),
    judge('miss', misses),
    judge('overlap', depths),
    judge('range', excesses),
    judge('balance', [inMm('centre of mass', imbalance(goals, rig).length())]),
    judge('drop', falls),
    judge('tilt', [['hoop', tilt]], goals.allowedTiltDegrees),
    judge('slide', slides(goals, rig)),
    judge('drift', drifts(goals, rig)),
  ].filter(({ culprits }) => culprits.length > 0);
}

export function report(slug: string, faults: Fault[]): string {
  const lines = faults.flatMap(({ measure, limit, culprits }) => {
    const { unit, reason } = LIMITS[measure];
    return [
      `  ${measure} over ${limit} ${unit} (${reason})`,
      ...culprits.map(
        ([culprit, value]) => `    ${culprit}: ${value.toFixed(1)} ${unit}`
      ),
    ];
  });
  return [`${slug}: ${faults.length > 0 ? 'FAIL' : 'ok'}`, ...lines].join('\n');
}

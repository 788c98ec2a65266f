/** Finds authored moves: three key positions each, in a file for each kind. */
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { readGroups, selectEntries, type Entry } from './groupFiles';
import { MOVES_FOLDER, SHAPES_FOLDER } from './paths';
import { parsePose, type Pose } from './solver/format';

const FRAME_NAMES = ['start', 'middle', 'end'] as const;
type FrameName = (typeof FRAME_NAMES)[number];

/** A shape, a pose's slug, or another frame's, such as `pullover.end`. */
const frameSchema = z.union([z.string(), z.record(z.string(), z.unknown())]);
const moveSchema = z.strictObject({
  start: frameSchema,
  middle: frameSchema,
  end: frameSchema,
  camera: z.number().min(-75).max(75),
  thumbnail: z.enum(FRAME_NAMES),
});

export interface Move {
  slug: string;
  kind: string;
  /** A frame's slug is where its shape is written, so it is solved once. */
  frames: Pose[];
  camera: number;
  /** An index into `frames`. */
  thumbnail: number;
}

function readMove({ slug, authored }: Entry): z.infer<typeof moveSchema> {
  const { data, error } = moveSchema.safeParse(authored);
  if (error) throw new Error(`${slug}: ${z.prettifyError(error)}`);
  return data;
}

function shapeNamed(name: string, all: Entry[]): unknown {
  const entry = all.find(({ slug }) => slug === name.split('.')[0]);
  if (entry?.folder !== MOVES_FOLDER) {
    return entry?.slug === name ? entry.authored : undefined;
  }
  const frame = FRAME_NAMES.find((each) => name === `${entry.slug}.${each}`);
  return frame && readMove(entry)[frame];
}

function parseFrame(entry: Entry, name: FrameName, all: Entry[]): Pose {
  const slug = `${entry.slug}.${name}`;
  const authored = readMove(entry)[name];
  if (typeof authored !== 'string') return parsePose(slug, authored);
  const shape = shapeNamed(authored, all);
  if (typeof shape !== 'object') {
    throw new Error(`${slug}: no shape is written at "${authored}"`);
  }
  return parsePose(authored, shape);
}

function checkSameStage(slug: string, frames: Pose[]): void {
  const hoops = frames.map(({ goals }) => goals.apparatus);
  if (!hoops.every((hoop) => isDeepStrictEqual(hoop, hoops[0]))) {
    throw new Error(`${slug}: its frames are on different hoops`);
  }
  if (new Set(frames.flatMap(({ goals }) => goals.floor ?? [])).size > 1) {
    throw new Error(`${slug}: its frames are over different floors`);
  }
}

/** `all` holds the poses and moves that a frame may name. */
export function parseMove(entry: Entry, all: Entry[]): Move {
  const { slug, group } = entry;
  const { camera, thumbnail } = readMove(entry);
  const frames = FRAME_NAMES.map((name) => parseFrame(entry, name, all));
  checkSameStage(slug, frames);
  return {
    slug,
    kind: group,
    frames,
    camera,
    thumbnail: FRAME_NAMES.indexOf(thumbnail),
  };
}

/** The moves with the given slugs or kinds; all of them when given none. */
export function selectMoves(names: string[]): {
  moves: Move[];
  problems: string[];
} {
  const poses = readGroups([SHAPES_FOLDER]).entries;
  const { selected, problems } = selectEntries(
    names,
    [MOVES_FOLDER],
    (entry, moves) => parseMove(entry, [...poses, ...moves])
  );
  return { moves: selected, problems };
}

import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';
import { LANGUAGES, type Language } from '@/rules/languages';
import {
  contactSchema,
  DIFFICULTIES,
  POSE_KINDS,
  POSE_TAGS,
} from '@/rules/schemas/pose';

// Leaves staff room to put a pose between two others.
const SORT_STEP = 10;

const entrySchema = z.object({
  slug: z.string().regex(/^[a-z\d][a-z\d-]*$/),
  difficulty: z.enum(DIFFICULTIES),
  alt_names: z.array(z.string()),
  kind: z.enum(POSE_KINDS).default('pose'),
  published: z.boolean().default(true),
});

const factsSchema = z.object({
  tags: z.array(z.enum(POSE_TAGS)),
  contacts: z.array(contactSchema),
});

const linksSchema = z.object({
  learn_first: z.array(z.string()),
  leads_to: z.array(z.string()),
});

const textSchema = z
  .object({ name: z.string(), description: z.string() })
  .partial();

type Translations = Partial<Record<Language, string>>;

type Entry = z.output<typeof entrySchema>;

/** A pose as the files give it. Its links are slugs. */
export interface ListedPose
  extends Entry, z.output<typeof factsSchema>, z.output<typeof linksSchema> {
  sort_order: number;
  names: Translations;
  description: Translations;
}

export interface MediaFile {
  key: string;
  contentType: string;
  data: Buffer;
}

interface PoseMedia {
  photos: MediaFile[];
  thumb: MediaFile;
  video: MediaFile;
}

/** The published poses, with their facts, links and text in every language that has a file. */
export async function readPoseList(directory: string): Promise<ListedPose[]> {
  const facts = await readBySlug(
    path.join(directory, 'facts.json'),
    factsSchema
  );
  const links = await readBySlug(
    path.join(directory, 'links.json'),
    linksSchema
  );
  const poses = (await readEntries(directory))
    .map((entry, index): ListedPose => ({
      ...entry,
      ...(facts.get(entry.slug) ?? { tags: [], contacts: [] }),
      ...(links.get(entry.slug) ?? { learn_first: [], leads_to: [] }),
      sort_order: (index + 1) * SORT_STEP,
      names: {},
      description: {},
    }))
    .filter(({ published }) => published);

  for (const language of LANGUAGES) {
    const file = path.join(directory, 'text', `${language}.json`);
    const text = await readBySlug(file, textSchema);
    for (const pose of poses) {
      const { name, description } = text.get(pose.slug) ?? {};
      if (language === 'en' && !(name && description))
        throw new Error(`${file}: ${pose.slug} needs a name and a description`);
      if (name) pose.names[language] = name;
      if (description) pose.description[language] = description;
    }
  }
  return poses;
}

export async function readWithdrawnSlugs(directory: string): Promise<string[]> {
  const entries = await readEntries(directory);
  return entries.filter(({ published }) => !published).map(({ slug }) => slug);
}

export async function readPoseMedia(
  directory: string,
  slug: string
): Promise<PoseMedia> {
  async function read(file: string, contentType: string): Promise<MediaFile> {
    const data = await readFile(path.join(directory, 'media', slug, file));
    const fingerprint = hash('sha256', data).slice(0, 12);
    return { key: `${slug}-${fingerprint}-${file}`, contentType, data };
  }

  const [video, thumb, ...photos] = await Promise.all([
    read('spin.mp4', 'video/mp4'),
    read('thumb.webp', 'image/webp'),
    read('1.webp', 'image/webp'),
    read('2.webp', 'image/webp'),
    read('3.webp', 'image/webp'),
  ]);
  return { photos, thumb, video };
}

async function readEntries(directory: string): Promise<Entry[]> {
  const file = path.join(directory, 'poses.json');
  const entries = await readJson(file, z.array(entrySchema));
  const slugs = entries.map(({ slug }) => slug);
  const repeated = slugs.find((slug, index) => slugs.indexOf(slug) < index);
  if (repeated) throw new Error(`${file}: ${repeated} is listed twice`);
  return entries;
}

/** Empty if there is no such file. */
async function readBySlug<Value>(
  file: string,
  schema: z.ZodType<Value>
): Promise<Map<string, Value>> {
  if (!existsSync(file)) return new Map();
  return new Map(
    Object.entries(await readJson(file, z.record(z.string(), schema)))
  );
}

async function readJson<Content>(
  file: string,
  schema: z.ZodType<Content>
): Promise<Content> {
  // Unlike readFile, TextDecoder drops the byte order mark that some editors save.
  const text = new TextDecoder().decode(await readFile(file));
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    const problem =
      cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${file}: ${problem}`, { cause });
  }
}

import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';
import { LANGUAGES, type Language } from '@/rules/languages';
import { DIFFICULTIES } from '@/rules/schemas/pose';

// Leaves staff room to put a pose between two others.
const SORT_STEP = 10;

const listSchema = z.array(
  z.object({
    slug: z.string().regex(/^[a-z\d][a-z\d-]*$/),
    difficulty: z.enum(DIFFICULTIES),
    alt_names: z.array(z.string()),
    published: z.boolean().default(true),
  })
);

const textSchema = z.record(
  z.string(),
  z.object({ name: z.string(), description: z.string() }).partial()
);

export type ListedPose = z.output<typeof listSchema>[number] & {
  sort_order: number;
  names: Partial<Record<Language, string>>;
  description: Partial<Record<Language, string>>;
};

interface MediaFile {
  key: string;
  contentType: string;
  data: Buffer;
}

interface PoseMedia {
  photos: MediaFile[];
  thumb: MediaFile;
  video: MediaFile;
}

/** The poses of poses.json, with their text in every language that has a file. */
export async function readPoseList(directory: string): Promise<ListedPose[]> {
  const list = await readJson(path.join(directory, 'poses.json'), listSchema);
  const poses = list
    .map((pose, index): ListedPose => ({
      ...pose,
      sort_order: (index + 1) * SORT_STEP,
      names: {},
      description: {},
    }))
    .filter(({ published }) => published);

  for (const language of LANGUAGES) {
    const file = path.join(directory, 'text', `${language}.json`);
    const text = existsSync(file) ? await readJson(file, textSchema) : {};
    for (const pose of poses) {
      const { name, description } = text[pose.slug] ?? {};
      if (language === 'en' && !(name && description))
        throw new Error(`${file}: ${pose.slug} needs a name and a description`);
      if (name) pose.names[language] = name;
      if (description) pose.description[language] = description;
    }
  }
  return poses;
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

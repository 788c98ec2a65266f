/** The author's loop: solves and checks shapes, and draws them under out/. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { artworkOf, selectPosesAndMoves, type Artwork } from './artwork';
import { fail } from './command';
import {
  POSES_PER_SHEET,
  sheetOf,
  stripOf,
  type PoseViews,
} from './contactSheet';
import { PREVIEW_FOLDER } from './paths';

function save(folder: string, name: string, picture: Buffer): string {
  const file = path.join(PREVIEW_FOLDER, folder, `${name}.png`);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, picture);
  return file;
}

function printChecks({ slug, failures }: Artwork): void {
  if (failures.length === 0) console.log(`${slug}: ok`);
  failures.forEach(fail);
}

async function draw(artwork: Artwork): Promise<PoseViews[]> {
  const { slug, failures, draft } = artwork;
  printChecks(artwork);
  const rows = await draft();
  save('poses', slug, await stripOf(rows.flat()));
  const label = failures.length === 0 ? slug : `${slug} (FAIL)`;
  return rows.map((views) => ({ label, views }));
}

async function main(): Promise<void> {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'checks-only': { type: 'boolean' } },
  });
  const { selected, problems } = selectPosesAndMoves(positionals);
  problems.forEach(fail);
  if (flags['checks-only']) {
    for (const subject of selected) printChecks(artworkOf(subject));
    return;
  }
  for (let first = 0; first < selected.length; first += POSES_PER_SHEET) {
    const drawn: PoseViews[] = [];
    for (const subject of selected.slice(first, first + POSES_PER_SHEET)) {
      drawn.push(...(await draw(artworkOf(subject))));
    }
    // Named after its first slug, so runs on other slugs never overwrite it.
    const file = save('sheets', selected[first].slug, await sheetOf(drawn));
    console.log(`Sheet: ${file}`);
  }
}

main().catch(fail);

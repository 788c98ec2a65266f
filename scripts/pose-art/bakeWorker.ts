/** Bakes the slugs that it is given. generate.ts runs one of these a core. */
import { artworkOf, selectPosesAndMoves, type Artwork } from './artwork';
import { fail, messageOf } from './command';

async function bakeIfSound({ slug, failures, bake }: Artwork): Promise<void> {
  if (failures.length > 0) throw new Error(failures.join('\n'));
  await bake();
  console.log(`Baked ${slug}`);
}

async function main(): Promise<void> {
  // Each is read when its turn comes, as a shape can change during a long bake.
  for (const slug of process.argv.slice(2)) {
    const { selected, problems } = selectPosesAndMoves([slug]);
    problems.forEach(fail);
    try {
      for (const subject of selected) await bakeIfSound(artworkOf(subject));
    } catch (error) {
      fail(`${slug} was not baked: ${messageOf(error)}`);
    }
  }
}

main().catch(fail);

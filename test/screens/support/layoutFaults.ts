import { layOut, type Box } from './layout';

const TARGET = 44;
const CONTROLS = ['button', 'checkbox', 'link', 'radio', 'searchbox', 'tab'];
/** With fewer, even short words break. */
const LETTERS_A_LINE = 6;
/** Some views reach into a gutter on purpose. */
const GUTTER = 16;

const FAULTS: Record<string, (box: Box) => boolean> = {
  'is too small to tap': ({ role = '', width, height }) =>
    CONTROLS.includes(role) && Math.min(width, height) < TARGET,
  'has no name': ({ role = '', type, name }) =>
    (CONTROLS.includes(role) || /TextInput|Switch/.test(type)) && !name,
  'is squeezed': ({ lettersPerLine = Infinity, name }) =>
    lettersPerLine < Math.min(LETTERS_A_LINE, name.length),
  'spills out of its parent': ({ spill }) => spill > GUTTER,
  'holds text outside a Text': ({ hasBareText }) => hasBareText,
};

/** What a person would find wrong with the screen as a phone lays it out. */
export function layoutFaults() {
  const { All, None } = world.yoga.Errata;
  const byWebRules = layOut(None);

  return layOut(All).flatMap((box, index) => {
    const faults = Object.keys(FAULTS).filter((fault) => FAULTS[fault](box));
    const { width, height } = byWebRules[index];
    if (box.role && Math.hypot(box.width - width, box.height - height) > 2)
      faults.push(`would be ${width}x${height} by the web's rules`);
    return faults.map(
      (fault) =>
        `${box.role ?? box.type} "${box.name.slice(0, 40)}", ${box.width}x${box.height}, ${fault}`
    );
  });
}

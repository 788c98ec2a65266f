import { scenes as catalog } from './catalog';
import { scenes as flows } from './flows';
import { scenes as home } from './home';
import { scenes as log } from './log';
import { scenes as music } from './music';
import { scenes as paywall } from './paywall';
import { scenes as poses } from './poses';
import { scenes as practice } from './practice';
import { scenes as settings } from './settings';
import { scenes as sharing } from './sharing';
import { scenes as welcome } from './welcome';

/** Every screen in each of its states, for the screenshots and the accessibility check. */
export const SCENES = {
  ...welcome,
  ...home,
  ...catalog,
  ...poses,
  ...flows,
  ...music,
  ...practice,
  ...log,
  ...sharing,
  ...paywall,
  ...settings,
};

import type { DevBackend } from '../../dev/server/backend';
import type { SwitchPositions } from '../../dev/switches';
import type { TestLogin } from '../../dev/testLogins';
import type english from '../../src/i18n/locales/en.json';
import type { Phone } from '../support/phone';

interface Stage {
  phone: Phone;
  /** The strings of the language on show. */
  t: typeof english;
  backend: DevBackend;
}

export interface Scene {
  /** Signed out if absent. */
  as?: TestLogin;
  switches?: Partial<SwitchPositions>;
  /** `{gazelle}` stands for that pose's id; `{flow}`, `{long}` and `{share}` for one of the account's. */
  route?: string;
  act?: (stage: Stage) => Promise<unknown>;
}

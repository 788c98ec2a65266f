import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Push } from '@/services/types';
import type { FakePush } from '../fakePush';
import type { Switches, SwitchPositions } from '../switches';
import { Key, Row } from './parts';
import { overlayState } from './state';

type SwitchName = Exclude<keyof SwitchPositions, 'fontScale'>;

type SwitchRow = {
  [Name in SwitchName]: [Name, string, SwitchPositions[Name][]];
}[SwitchName];

const EVERYWHERE: SwitchRow[] = [
  ['purchase', 'Purchase', ['succeeds', 'fails', 'cancels', 'pending']],
  ['restore', 'Restore', ['premium', 'nothing', 'fails']],
  [
    'providerSignIn',
    'Apple and Google',
    ['succeeds', 'fails', 'cancels', 'needs a code'],
  ],
  ['photoAccess', 'Photo access', ['granted', 'denied']],
];

const IN_THE_BROWSER: SwitchRow[] = [
  ['links', 'Links open in', ['app', 'browser', 'nothing']],
  ['notifications', 'Push permission', ['askable', 'granted', 'denied']],
  ['notificationPrompt', 'Push prompt', ['allow', 'deny']],
];

interface ControlsProps {
  switches: Switches;
  push: Push | FakePush;
}

/** A phone has real links and notifications, so it gets fewer controls. */
export function Controls({ switches, push }: ControlsProps): ReactElement {
  const current = useStore(switches);
  const inBrowser = 'record' in push;
  const rows = inBrowser ? [...EVERYWHERE, ...IN_THE_BROWSER] : EVERYWHERE;

  return (
    <>
      {inBrowser && <Tray push={push} />}
      {rows.map(([name, title, positions]) => (
        <Row key={name} title={title}>
          {positions.map((position) => (
            <Key
              key={position}
              label={position}
              name={`${title}: ${position}`}
              checked={current[name] === position}
              onPress={() => switches.setState({ [name]: position })}
            />
          ))}
        </Row>
      ))}
    </>
  );
}

function Tray({ push }: { push: FakePush }): ReactElement {
  const { sends, badge } = useStore(push.record);

  function tap(): void {
    overlayState.setState({ open: false });
    push.tapLastNotification();
  }

  return (
    <Row title={`Pushes received: ${sends.length}. Icon badge: ${badge}.`}>
      <Key
        label="Tap the last push"
        disabled={sends.length === 0}
        onPress={tap}
      />
      <Key label="Open a second phone" onPress={openSecondPhone} />
    </Row>
  );
}

/** Another name for this computer has its own storage, and so its own account. */
function openSecondPhone(): void {
  const url = new URL(location.origin);
  url.hostname =
    url.hostname === 'second.localhost' ? 'localhost' : 'second.localhost';
  window.open(url, '_blank', 'noopener,width=390,height=844');
}

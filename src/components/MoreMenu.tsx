import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/theme';
import { BottomSheet } from './BottomSheet';
import { IconButton } from './IconButton';
import { Ellipsis, type Glyph } from './icons';
import { Row, Rows } from './Rows';

interface MoreMenuProps {
  /** What the actions are about. */
  title: string;
  actions: { icon: Glyph; label: string; tone?: Tone; run: () => void }[];
}

/** A header's rare or destructive actions, each with its word and out of a stray tap's way. */
export function MoreMenu({ title, actions }: MoreMenuProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomSheet title={title} onClose={() => setOpen(false)}>
          <Rows>
            {actions.map(({ run, ...look }) => (
              <Row
                key={look.label}
                hint={null}
                onPress={() => {
                  setOpen(false);
                  run();
                }}
                {...look}
              />
            ))}
          </Rows>
        </BottomSheet>
      )}
    </>
  );
}

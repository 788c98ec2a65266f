import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import { useChosenLook } from '@/hooks/useChosenLook';
import { useOneTap } from '@/hooks/useOneTap';
import { Icon } from '../Icon';
import { SlidersHorizontal } from '../icons';
import { chosenOptions } from './filterOptions';
import { ShapeSheet, type ShapeFilterProps } from './ShapeSheet';

/** Opens "Find by shape", and is lit while anything is chosen there. */
export function ShapeButton(props: ShapeFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { frame, ink } = useChosenLook();
  const isLit = chosenOptions(props.filter).length > 0;
  const open = useOneTap(() => {
    Keyboard.dismiss();
    setOpen(true);
  });

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('shapes.title')}
        onPress={open}
        className={clsx(
          'w-12 items-center justify-center rounded border-2 active:opacity-60',
          isLit ? frame : 'border-line bg-panel'
        )}
      >
        <Icon of={SlidersHorizontal} tone={isLit ? ink : 'ink'} />
      </Pressable>
      {isOpen && <ShapeSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

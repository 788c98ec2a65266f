import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClasses } from '@/hooks/sharing/useClasses';
import type { FormDraft } from '@/hooks/sharing/useFormDraft';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import type { RefusalCode } from '@/rules/refusals';
import type { Class } from '@/rules/schemas/class';
import { NO_CHIPS } from '@/rules/sharing/chips';
import type { ShareForm } from '@/rules/sharing/shareForm';
import { Announcement } from '../Announcement';
import { TextButton } from '../TextButton';
import { AddressChip } from './AddressChip';
import { AddressField } from './AddressField';
import { ClassChips, describeClass } from './ClassChips';
import { ClassSheet } from './ClassSheet';

interface AddresseesProps {
  draft: FormDraft<ShareForm>;
  /** Members of the chosen classes who will not be sent to. */
  leftOut: string[];
  error?: RefusalCode;
}

/** Whom a share goes to: classes, and single addresses. */
export function Addressees({
  draft,
  leftOut,
  error,
}: AddresseesProps): ReactElement {
  const { t } = useTranslation();
  const { form, change } = draft;
  const { classes, withRoom } = useClasses();
  const [editing, setEditing] = useState<Class | 'new'>();
  const close = (): void => setEditing(undefined);
  const startClass = (): void => withRoom(() => setEditing('new'));
  useFreshTopic('classes');

  function toggle(id: string): void {
    change(({ classIds }) => ({
      classIds: classIds.includes(id)
        ? classIds.filter((other) => other !== id)
        : [...classIds, id],
    }));
  }

  return (
    <>
      <ClassChips
        classes={classes}
        chosenIds={form.classIds}
        onToggle={toggle}
        onNew={startClass}
      />
      <AddressField
        label={t('share.to')}
        field={form}
        onChange={change}
        refused={form.refused}
        error={error}
        listAction={
          <TextButton label={t('classes.saveAs')} onPress={startClass} />
        }
        lead={classes
          .filter(({ id }) => form.classIds.includes(id))
          .map((saved) => (
            <AddressChip
              key={saved.id}
              name={describeClass(saved)}
              onEdit={() => setEditing(saved)}
              onRemove={() => toggle(saved.id)}
            />
          ))}
      />
      {leftOut.length > 0 && (
        <Announcement variant="small" tone="muted">
          {t('classes.leftOut', { addresses: leftOut.join(', ') })}
        </Announcement>
      )}
      {editing === 'new' && (
        <ClassSheet
          addresses={draft}
          onCreated={(id) =>
            change(({ classIds }) => ({
              ...NO_CHIPS,
              classIds: [...classIds, id],
            }))
          }
          onClose={close}
        />
      )}
      {typeof editing === 'object' && (
        <ClassSheet opened={editing} onClose={close} />
      )}
    </>
  );
}

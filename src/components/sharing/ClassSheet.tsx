import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountContext';
import { useClasses } from '@/hooks/sharing/useClasses';
import { useFormDraft, type FormDraft } from '@/hooks/sharing/useFormDraft';
import { explainField } from '@/i18n/explain';
import { LIMITS } from '@/rules/limits';
import { classNameSchema, type Class } from '@/rules/schemas/class';
import {
  finishTyping,
  goodAddresses,
  NO_CHIPS,
  type Chips,
} from '@/rules/sharing/chips';
import { showToast } from '@/session/toast';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Field } from '../Field';
import { TextButton } from '../TextButton';
import { AddressField } from './AddressField';

const FEW_CHIPS = 4;

interface ClassSheetProps {
  /** Without it, the class is new. */
  saved?: Class;
  /** Another form's addresses, which the sheet edits in place of its own. */
  addresses?: Pick<FormDraft<Chips>, 'form' | 'change'>;
  onCreated?: (id: string) => void;
  onClose: () => void;
}

/** Makes, renames, edits or deletes a class, offline too. Closed halfway, it keeps what was typed. */
export function ClassSheet({
  saved,
  addresses,
  onCreated,
  onClose,
}: ClassSheetProps): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const { removeWithUndo } = useClasses();
  const [tried, setTried] = useState(false);
  const { form, change, discard } = useFormDraft(
    `class-${saved?.id ?? 'new'}`,
    {
      ...NO_CHIPS,
      name: saved?.name ?? '',
      chips: saved?.emails ?? [],
    }
  );

  const list = addresses ?? { form, change };
  const entered = finishTyping(list.form);
  const emails = goodAddresses(entered.chips);
  const name = classNameSchema.safeParse(form.name);
  const isTooLarge = emails.length > LIMITS.classAddresses;
  const hasMistake =
    emails.length === 0 ||
    emails.length < entered.chips.length ||
    entered.typed !== '';
  const mistake = hasMistake ? 'invalid_email' : undefined;
  const problem = isTooLarge ? 'class_too_large' : mistake;
  const nameError = explainField(name.error?.issues[0]);

  function save(): void {
    list.change(finishTyping);
    setTried(true);
    // Among many chips, a field's own error may be out of view.
    const reason = nameError ?? (problem && t(`refusals.${problem}`));
    if (reason && emails.length > FEW_CHIPS)
      showToast({ kind: 'problem', message: reason });
    if (!name.success || problem) return;
    if (saved) {
      actions.classes.change(saved, {
        ...(name.data !== saved.name && { name: name.data }),
        ...(emails.join() !== saved.emails.join() && { emails }),
      });
    } else {
      const id = randomUUID();
      actions.classes.create(id, { name: name.data, emails });
      onCreated?.(id);
    }
    finish();
  }

  function finish(): void {
    discard();
    onClose();
  }

  return (
    <BottomSheet
      title={t(saved ? 'classes.edit' : 'classes.new')}
      onClose={onClose}
      aside={
        saved && (
          <TextButton
            tone="danger"
            label={t('common.delete')}
            onPress={() => {
              finish();
              removeWithUndo(saved);
            }}
          />
        )
      }
      footer={
        <Button label={t('common.save')} onPress={save} className="grow" />
      }
    >
      <Field
        label={t('classes.name')}
        value={form.name}
        onChangeText={(text) => change(() => ({ name: text }))}
        limit={LIMITS.className}
        error={tried ? nameError : undefined}
      />
      <AddressField
        label={t('classes.addresses', {
          used: emails.length,
          limit: LIMITS.classAddresses,
        })}
        field={list.form}
        onChange={list.change}
        error={tried || isTooLarge ? problem : undefined}
      />
    </BottomSheet>
  );
}

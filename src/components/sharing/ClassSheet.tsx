import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { useClasses } from '@/hooks/sharing/useClasses';
import { useClassForm } from '@/hooks/sharing/useClassForm';
import type { FormDraft } from '@/hooks/sharing/useFormDraft';
import { explainField } from '@/i18n/explain';
import { LIMITS } from '@/rules/limits';
import { classNameSchema, type Class } from '@/rules/schemas/class';
import {
  finishTyping,
  goodAddresses,
  mistypedAddresses,
  type Chips,
} from '@/rules/sharing/chips';
import { showToast } from '@/session/toast';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Field } from '../Field';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { AddressField } from './AddressField';

const FEW_CHIPS = 4;

interface ClassSheetProps {
  /** The class as it was when the sheet opened. Without it, the class is new. */
  opened?: Class;
  /** Another form's addresses, which the sheet edits in place of its own. */
  addresses?: Pick<FormDraft<Chips>, 'form' | 'change'>;
  onCreated?: (id: string) => void;
  onClose: () => void;
}

/** Makes, renames, edits or deletes a class, offline too. Closed halfway, it keeps what was typed. */
export function ClassSheet({
  opened,
  addresses,
  onCreated,
  onClose,
}: ClassSheetProps): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const { classes, removeWithUndo } = useClasses();
  // If another phone has deleted it, saving makes a new one.
  const saved = classes.find(({ id }) => id === opened?.id);
  const [tried, setTried] = useState(false);
  const { form, change, discard, isChanged } = useClassForm(
    `class-${opened?.id ?? (addresses ? 'from-share' : 'new')}`,
    saved ?? opened
  );
  // Otherwise a list that was left halfway would pass for the one that is sent to.
  const [wasLeftHalfway] = useState(saved !== undefined && isChanged);

  const list = addresses ?? { form, change };
  const entered = finishTyping(list.form);
  const emails = goodAddresses(entered.chips);
  const name = classNameSchema.safeParse(form.name);
  const isTooLarge = emails.length > LIMITS.classAddresses;
  const mistyped = mistypedAddresses(entered.chips).length;
  const lacksAddress = entered.chips.length === 0 || entered.typed !== '';
  const mistake = lacksAddress ? 'invalid_email' : undefined;
  const problem = isTooLarge ? 'class_too_large' : mistake;
  const nameError = explainField(name.error?.issues[0]);
  const chipError = mistyped > 0 && t('share.incomplete', { count: mistyped });
  const reason = nameError ?? (problem ? t(`refusals.${problem}`) : chipError);

  function save(): void {
    list.change(finishTyping);
    setTried(true);
    // Among many chips, a field's own error may be out of view.
    if (reason && emails.length > FEW_CHIPS)
      showToast({ kind: 'problem', message: reason });
    if (!name.success || reason) return;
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
      {wasLeftHalfway && isChanged && (
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="small" className="max-w-full">
            {t('common.unsavedBody')}
          </Text>
          <TextButton label={t('common.discard')} onPress={discard} />
        </View>
      )}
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

import clsx from 'clsx';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePalette, useScheme } from '@/context/SchemeContext';
import { LIMITS } from '@/rules/limits';
import type { RefusalCode } from '@/rules/refusals';
import { judgeAddresses, pastedEmail } from '@/rules/sharing/addresses';
import {
  afterTyping,
  finishTyping,
  NO_CHIPS,
  replaceChip,
  type Chips,
} from '@/rules/sharing/chips';
import { MAX_TEXT_SCALE } from '@/theme';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { TextDialog } from '../TextDialog';
import { AddressChip } from './AddressChip';
import { AddressNotes } from './AddressNotes';

/** A paste far past the limit must not freeze the screen. */
const MOST_SHOWN = 2 * LIMITS.recipientsPerFlow;

interface AddressFieldProps {
  label: string;
  field: Chips;
  onChange: (update: (field: Chips) => Chips) => void;
  /** Why the server left an address out, by address. */
  refused?: Record<string, RefusalCode>;
  error?: RefusalCode;
  /** Chips that come before the addresses. */
  lead?: ReactNode;
  /** Offered beside Clear, once there are several chips. */
  listAction?: ReactNode;
}

/** Addresses as chips, with room after them to type or paste more. */
export function AddressField({
  label,
  field,
  onChange,
  refused = {},
  error,
  lead,
  listAction,
}: AddressFieldProps): ReactElement {
  const { t } = useTranslation();
  const { muted, accent } = usePalette();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  const [editing, setEditing] = useState<string>();
  const remove = useCallback(
    (text: string) => onChange((now) => replaceChip(now, text)),
    [onChange]
  );
  const hidden = field.chips.length - MOST_SHOWN;
  const restingBorder = focused ? 'border-accent' : 'border-line';

  return (
    <View className="gap-2">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row flex-wrap items-center gap-x-2 rounded border-2 bg-panel px-2 py-1',
          error ? 'border-danger' : restingBorder
        )}
      >
        {lead}
        {judgeAddresses(field.chips.slice(0, MOST_SHOWN)).map(
          ({ text, email }) => {
            const code = email ? refused[email] : 'invalid_email';
            return (
              <AddressChip
                key={text}
                name={text}
                problem={code && t(`refusals.${code}`)}
                onEdit={setEditing}
                onRemove={remove}
              />
            );
          }
        )}
        {hidden > 0 && (
          <Text variant="small" tone="muted">
            {t('share.moreChips', { number: hidden })}
          </Text>
        )}
        <TextInput
          // A field of one line would drop a paste's line breaks.
          multiline
          aria-label={t('share.addresses')}
          placeholder={t('share.placeholder')}
          value={field.typed}
          onChangeText={(typed) => onChange((now) => afterTyping(now, typed))}
          submitBehavior={field.typed ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => onChange(finishTyping)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onChange(finishTyping);
          }}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={muted}
          cursorColor={accent}
          keyboardAppearance={scheme}
          className="min-h-11 max-w-full grow basis-48 px-1 py-3 font-body text-[15px] text-ink"
        />
      </View>
      <AddressNotes
        field={field}
        refused={refused}
        error={error}
        onChange={onChange}
      />
      {field.chips.length > 2 && (
        <View className="-my-2 flex-row flex-wrap gap-x-6">
          {listAction}
          <TextButton
            tone="muted"
            label={t('common.clear')}
            onPress={() => onChange(() => NO_CHIPS)}
          />
        </View>
      )}
      {editing !== undefined && (
        <TextDialog
          title={t('share.editAddress')}
          label={t('welcome.email')}
          inputMode="email"
          initialText={editing}
          schema={pastedEmail}
          limit={LIMITS.email}
          onSave={(mended) =>
            onChange((now) => replaceChip(now, editing, mended))
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </View>
  );
}

import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type TextInput } from 'react-native';
import { useStepName } from '@/hooks/flows/useStepName';
import { useReplyDraft } from '@/hooks/sharing/useReplyDraft';
import { explainField } from '@/i18n/explain';
import { LIMITS } from '@/rules/limits';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { replyTextSchema } from '@/rules/schemas/reply';
import type { ReceivedShare } from '@/rules/schemas/share';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { joinFacts } from '../flows/describeSteps';
import { Field } from '../Field';
import { Send } from '../icons';
import { Section } from '../Section';

interface ReplySheetProps {
  share: ReceivedShare;
  onSend: (text: string, itemId?: string) => void;
  onClose: () => void;
}

/** Writes to a flow's owner, about the whole flow or one step. Closed halfway, it keeps the words. */
export function ReplySheet({
  share,
  onSend,
  onClose,
}: ReplySheetProps): ReactElement {
  const { t } = useTranslation();
  const { form, change, discard } = useReplyDraft(share.id);
  const input = useRef<TextInput>(null);
  const text = replyTextSchema.safeParse(form.text);
  const step = share.flow.items.find(({ id }) => id === form.itemId);
  const choose = (itemId: string): void => change(() => ({ itemId }));

  function send(): void {
    if (!text.data) return;
    onSend(text.data, step?.id);
    discard();
    onClose();
  }

  return (
    <BottomSheet
      title={t('replies.reply')}
      subtitle={t('replies.private', { name: share.sender_name })}
      onShow={() => input.current?.focus()}
      onClose={onClose}
      footer={
        <Button
          icon={Send}
          label={t('replies.send')}
          disabled={!text.data}
          onPress={send}
          className="grow"
        />
      }
    >
      <Section title={t('replies.about')}>
        <FlatList
          horizontal
          role="radiogroup"
          aria-label={t('replies.about')}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
          data={share.flow.items}
          ListHeaderComponent={
            <Chip
              role="radio"
              label={t('replies.wholeFlow')}
              checked={!step}
              onPress={() => choose('')}
            />
          }
          renderItem={({ item, index }) => (
            <StepChip
              item={item}
              number={index + 1}
              checked={item === step}
              onPress={() => choose(item.id)}
            />
          )}
        />
      </Section>
      <Field
        ref={input}
        multiline
        label={t('replies.text')}
        value={form.text}
        onChangeText={(typed) => change(() => ({ text: typed }))}
        limit={LIMITS.reply}
        error={explainField(text.error?.issues[0])}
      />
    </BottomSheet>
  );
}

interface StepChipProps {
  item: FlowItem;
  number: number;
  checked: boolean;
  onPress: () => void;
}

function StepChip({ item, number, ...chip }: StepChipProps): ReactElement {
  return (
    <Chip
      role="radio"
      label={joinFacts(String(number), useStepName(item))}
      {...chip}
    />
  );
}

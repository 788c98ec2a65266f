import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenDraft } from '@/hooks/editor/useFlowDraft';
import { useIsCramped } from '@/hooks/useTextScale';
import { explainField } from '@/i18n/explain';
import type { Problem } from '@/rules/flows/drafts';
import { LIMITS } from '@/rules/limits';
import {
  checkedContentSchema,
  FLOW_TYPES,
  type FlowContent,
} from '@/rules/schemas/flow';
import { Choices } from '../Choices';
import { Field } from '../Field';
import { formResolver } from '../formResolver';
import { TextColumn } from '../TextColumn';
import { CoverField } from './CoverField';
import { GROWING_FIELD } from './growingField';

type Texts = Pick<FlowContent, 'title' | 'description'>;

const resolver = formResolver(
  checkedContentSchema.pick({ title: true, description: true })
);

interface FlowFieldsProps {
  draft: OpenDraft;
  /** Opens with the keyboard on the title. */
  autoFocus: boolean;
  /** What stopped the last try at saving. */
  problem: Problem | undefined;
}

/** The cover, title, type and description. The form checks the texts, and the draft holds them. */
export function FlowFields({
  draft,
  autoFocus,
  problem,
}: FlowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const type = useStore(draft.content, (flow) => flow.type);
  const { title, description } = draft.content.getState();
  const { control, trigger } = useForm<Texts>({
    resolver,
    defaultValues: { title, description },
    mode: 'onChange',
  });

  useEffect(() => {
    if (problem?.field === 'title' || problem?.field === 'description')
      void trigger(problem.field, { shouldFocus: true });
  }, [problem, trigger]);

  return (
    <>
      <View className="flex-row flex-wrap items-start gap-2">
        <CoverField draft={draft} />
        <TextColumn width={150}>
          <DraftText
            draft={draft}
            control={control}
            name="title"
            label={t('editor.title')}
            placeholder={t(
              cramped ? 'editor.title' : 'editor.titlePlaceholder'
            )}
            limit={LIMITS.flowTitle}
            autoFocus={autoFocus}
            enterKeyHint="done"
          />
        </TextColumn>
      </View>
      <Choices
        label={t('editor.type')}
        options={FLOW_TYPES.map((value) => ({
          value,
          label: t(`flowType.${value}`),
        }))}
        value={type}
        onChange={(chosen) => draft.change({ type: chosen })}
      />
      <DraftText
        {...GROWING_FIELD}
        draft={draft}
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        limit={LIMITS.flowDescription}
      />
    </>
  );
}

interface DraftTextProps extends Omit<ComponentProps<typeof Field>, 'value'> {
  draft: OpenDraft;
  control: Control<Texts>;
  name: keyof Texts;
}

function DraftText({
  draft,
  control,
  name,
  ...look
}: DraftTextProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const text = useStore(draft.content, (flow) => flow[name]);

  // The form follows the draft, whether the text was typed here or on another phone.
  useEffect(() => {
    if (text !== value) onChange(text);
  }, [text, value, onChange]);

  return (
    <Field
      labelHidden
      ref={ref}
      value={text}
      onChangeText={(typed) => draft.change({ [name]: typed })}
      error={explainField(fieldState.error)}
      {...look}
    />
  );
}

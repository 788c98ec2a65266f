import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { OpenDraft } from '@/hooks/editor/useFlowDraft';
import type { StepActions } from '@/hooks/editor/useSteps';
import { useStepName } from '@/hooks/flows/useStepName';
import { stepFieldProblem } from '@/rules/flows/drafts';
import { isBlankStep } from '@/rules/flows/steps';
import { formatTime } from '@/rules/flows/times';
import { shownStarts } from '@/rules/flows/timing';
import { LIMITS } from '@/rules/limits';
import { SIDES, type FlowItem } from '@/rules/schemas/flowItem';
import { BottomSheet } from '../BottomSheet';
import { Choices } from '../Choices';
import { Field } from '../Field';
import { StepThumb } from '../flows/StepThumb';
import { PlayFromHere } from '../music/PlayFromHere';
import { Section } from '../Section';
import { GROWING_FIELD } from './growingField';
import { HoldField } from './HoldField';
import { LabelField } from './LabelField';
import { StepMenu } from './StepMenu';

interface StepSheetProps {
  draft: OpenDraft;
  itemId: string;
  actions: StepActions;
}

/** All that can be done to one step. */
export function StepSheet({
  draft,
  itemId,
  actions,
}: StepSheetProps): ReactNode {
  const items = useStore(draft.content, (flow) => flow.items);
  const musicUrl = useStore(draft.content, (flow) => flow.music_url);
  const item = items.find(({ id }) => id === itemId);
  return (
    item && (
      <OpenSheet
        items={items}
        item={item}
        musicUrl={musicUrl}
        actions={actions}
      />
    )
  );
}

interface OpenSheetProps {
  items: FlowItem[];
  item: FlowItem;
  musicUrl: string | null;
  actions: StepActions;
}

/** It has no Save: each change is in the draft at once. */
function OpenSheet({
  items,
  item,
  musicUrl,
  actions,
}: OpenSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = useStepName(item);
  const index = items.indexOf(item);
  const number = index + 1;
  const start = shownStarts(items)[index];

  function change(fields: Partial<FlowItem>): void {
    actions.change(item.id, fields);
  }

  function problemOf(field: 'label' | 'cue'): string | undefined {
    const code = stepFieldProblem(item, field);
    return code && !isBlankStep(item) ? t(`refusals.${code}`) : undefined;
  }

  return (
    <BottomSheet
      title={name}
      subtitle={
        start === undefined
          ? t('editor.step', { number })
          : t('editor.stepAt', { number, time: formatTime(start) })
      }
      lead={<StepThumb item={item} />}
      onClose={() => actions.closeSheet(item)}
    >
      {!item.pose_id && (
        <LabelField
          label={item.label}
          error={problemOf('label')}
          onChange={(label) => change({ label })}
        />
      )}
      <Section title={t('editor.side')}>
        <Choices
          label={t('editor.side')}
          options={(['any', ...SIDES] as const).map((value) => ({
            value,
            label: t(`steps.side.${value}`),
          }))}
          value={item.side ?? 'any'}
          onChange={(side) => change({ side: side === 'any' ? null : side })}
        />
      </Section>
      <HoldField item={item} onChange={(seconds) => change({ seconds })} />
      <Field
        {...GROWING_FIELD}
        label={t('editor.cue')}
        placeholder={t('editor.cuePlaceholder')}
        value={item.cue ?? ''}
        onChangeText={(cue) => change({ cue: cue || null })}
        limit={LIMITS.cue}
        error={problemOf('cue')}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <PlayFromHere musicUrl={musicUrl} item={item} start={start} />
      {!isBlankStep(item) && (
        <StepMenu
          item={item}
          index={index}
          next={items[index + 1]}
          actions={actions}
        />
      )}
    </BottomSheet>
  );
}

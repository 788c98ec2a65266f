import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FlowForm } from '@/hooks/editor/useFlowForm';
import { LIMITS } from '@/rules/limits';
import { FLOW_TYPES } from '@/rules/schemas/flow';
import { Choices } from '../Choices';
import { FormField } from '../FormField';
import { MusicField } from './MusicField';

export function FlowFields({ form }: { form: FlowForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { value: type, onChange: setType } = useController({
    control,
    name: 'type',
  }).field;

  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        limit={LIMITS.flowTitle}
        enterKeyHint="done"
      />
      <Choices
        label={t('editor.type')}
        options={FLOW_TYPES.map((value) => ({
          value,
          label: t(`flowType.${value}`),
        }))}
        value={type}
        onChange={setType}
      />
      <FormField
        multiline
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        limit={LIMITS.flowDescription}
      />
      <MusicField
        music={form.watch()}
        onChange={(change) => form.setValues(change)}
        triedToSave={form.formState.submitCount}
      />
    </>
  );
}

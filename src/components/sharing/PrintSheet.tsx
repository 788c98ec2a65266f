import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrint, type PrintedFlow } from '@/hooks/sharing/usePrint';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { usualPaper } from '@/rules/sharing/printing';
import type { Paper } from '@/rules/sharing/sheet/styles';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Choices } from '../Choices';
import { FileText, Printer } from '../icons';
import { NotLoaded } from '../NotLoaded';
import { Section } from '../Section';

const PAPER_CHOICES: { value: Paper; label: string }[] = [
  { value: 'A4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
];

export function PrintSheet({
  onClose,
  ...printed
}: PrintedFlow & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [paper, setPaper] = useState(() =>
    usualPaper(getLocales()[0].regionCode)
  );
  const { start, busy } = usePrint(printed, paper);
  const missing = useMissingTopic(['catalog']);

  return (
    <BottomSheet
      title={t('print.title')}
      subtitle={printed.flow.title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon={FileText}
            label={t('print.savePdf')}
            busy={busy === 'savePdf'}
            disabled={busy === 'print' || missing !== undefined}
            onPress={() => start('savePdf')}
            className="max-w-full grow"
          />
          <Button
            icon={Printer}
            label={t('print.print')}
            busy={busy === 'print'}
            disabled={busy === 'savePdf' || missing !== undefined}
            onPress={() => start('print')}
            className="max-w-full grow"
          />
        </>
      }
    >
      {missing && <NotLoaded query={missing} skeleton="rows" />}
      <Section title={t('print.paper')}>
        <Choices
          label={t('print.paper')}
          options={PAPER_CHOICES}
          value={paper}
          onChange={setPaper}
        />
      </Section>
    </BottomSheet>
  );
}

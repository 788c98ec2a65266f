import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEntries } from '@/hooks/log/useLog';
import { useLanguage } from '@/hooks/useLanguage';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { useShown, useTier } from '@/hooks/useShown';
import { formatDay } from '@/i18n/format';
import { canSeeProgress } from '@/rules/plans';
import type { LogEntry } from '@/rules/schemas/log';
import { datedHistory } from '@/rules/training/improvement';
import { firstAndLatestPhoto } from '@/rules/training/photos';
import { POSE_ASPECT } from '@/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { NotLoaded } from '../NotLoaded';
import { STATUS_ICONS } from '../poses/statusIcons';
import { Rows } from '../Rows';
import { Section } from '../Section';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { EntryPhoto } from './EntryPhoto';
import { EntryRow } from './EntryRow';

const CHANGES_AT_FIRST = 4;
const ENTRIES_AT_FIRST = 3;

interface RecordProps {
  poseId: string;
  entries: LogEntry[];
}

/** How the user has come along in a pose. A part with nothing to show is left out. */
export function PoseRecord({ poseId }: { poseId: string }): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries(poseId);
  const missing = useMissingTopic(['log']);
  if (!canSeeProgress(useTier())) return null;

  return (
    <>
      {!missing && <ThenAndNow entries={entries} />}
      <History poseId={poseId} entries={entries} />
      {missing ? (
        <Section title={t('log.inLog')}>
          <NotLoaded query={missing} skeleton="rows" />
        </Section>
      ) : (
        <LatestEntries poseId={poseId} entries={entries} />
      )}
    </>
  );
}

function ThenAndNow({ entries }: { entries: LogEntry[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const photos = firstAndLatestPhoto(entries);
  if (photos.length === 0) return null;

  return (
    <View className="flex-row gap-2">
      {photos.map(({ id, day, photo_key }, index) => (
        <Card
          key={id}
          onPress={() => router.navigate(`/log/${id}`)}
          className="max-w-[50%] flex-1"
        >
          <EntryPhoto photoKey={photo_key} aspectRatio={POSE_ASPECT} />
          <View className="p-2.5">
            <Text variant="strong">
              {t(index === 0 ? 'log.photo.first' : 'log.photo.latest')}
            </Text>
            <Text variant="small" tone="muted">
              {formatDay(day, language)}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

function History({ poseId, entries }: RecordProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const history = useShown(({ progress }) => progress[poseId]?.history);
  const [count, setCount] = useState(CHANGES_AT_FIRST);
  if (!history?.length) return null;
  const latestFirst = datedHistory(history, entries).reverse();

  return (
    <Section title={t('log.history')}>
      <Rows>
        {latestFirst.slice(0, count).map(({ status, at, day }) => (
          <View
            key={at}
            accessible
            className="min-h-11 flex-row flex-wrap content-center items-center gap-x-3 py-2"
          >
            <Icon
              of={STATUS_ICONS[status ?? 'none']}
              tone={status ?? 'muted'}
            />
            <Text className="max-w-full grow">
              {t(`status.${status ?? 'none'}`)}
            </Text>
            <Text variant="small" tone="muted">
              {formatDay(day, language)}
            </Text>
          </View>
        ))}
      </Rows>
      {history.length > count && (
        <ShowAll of={t('log.history')} onPress={() => setCount(Infinity)} />
      )}
    </Section>
  );
}

function LatestEntries({ poseId, entries }: RecordProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (entries.length === 0) return null;

  return (
    <Section title={t('log.inLog')}>
      <View className="-mb-2">
        {entries.slice(0, ENTRIES_AT_FIRST).map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            title={formatDay(entry.day, language)}
          />
        ))}
      </View>
      {entries.length > ENTRIES_AT_FIRST && (
        <ShowAll
          of={t('log.inLog')}
          onPress={() => router.navigate(`/log?pose=${poseId}`)}
        />
      )}
    </Section>
  );
}

function ShowAll({
  of,
  onPress,
}: {
  of: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const what = t('flows.showAll');
  return (
    <TextButton
      label={what}
      spokenLabel={t('log.named', { what, name: of })}
      onPress={onPress}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStepName } from '@/hooks/flows/useStepName';
import { useIsLocked, usePose } from '@/hooks/poses/usePoses';
import { useIsCramped } from '@/hooks/useTextScale';
import { formatTime } from '@/rules/flows/times';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Lock } from '../icons';
import { RowEnd } from '../RowEnd';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';
import { describeHold } from './describeSteps';
import { StepThumb } from './StepThumb';

export interface StepLineProps {
  item: FlowItem;
  /** Its place in the flow, from 0. */
  index: number;
  /** The second at which it starts. Undefined in a flow with no holds. */
  start: number | undefined;
}

interface Extras {
  /** Why it cannot be saved. */
  problem?: string;
  /** A mark before or under its times, so that those line up down the flow. */
  children?: ReactNode;
}

/** The inside of a step's row, the same in the editor and in a flow's view. */
export function StepLine({
  item,
  index,
  start,
  problem,
  children,
}: StepLineProps & Extras): ReactElement {
  const { t } = useTranslation();
  const name = useStepName(item);
  const pose = usePose(item.pose_id);
  const locked = useIsLocked(pose);
  const isMarkUnderTimes = useIsCramped() && start !== undefined;
  const isWithdrawn = item.pose_id !== null && !pose;

  return (
    <>
      <StepThumb
        item={item}
        number={index + 1}
        className={pose ? 'min-h-20 w-16' : 'min-h-14 w-16'}
      />
      <View className="flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 py-2 pl-2.5">
        <TextColumn width={112}>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text
              variant="strong"
              tone={isWithdrawn ? 'muted' : 'ink'}
              className="max-w-full"
            >
              {name}
            </Text>
            {item.side && (
              <Tag label={t(`steps.side.${item.side}`)} tone="learning" />
            )}
            {locked && (
              <Tag label={t('paywall.premium')} tone="muted" icon={Lock} />
            )}
          </View>
          {item.cue ? (
            <Text variant="small" tone="muted">
              {item.cue}
            </Text>
          ) : null}
          {problem !== undefined && (
            <Text variant="small" tone="danger">
              {problem}
            </Text>
          )}
        </TextColumn>
        {!isMarkUnderTimes && children}
        {start !== undefined && (
          <RowEnd>
            <Text
              variant="label"
              aria-label={t('steps.startsAt', { time: formatTime(start) })}
            >
              {formatTime(start)}
            </Text>
            {item.seconds ? (
              <Text variant="small" tone="muted">
                {describeHold(item.seconds, t)}
              </Text>
            ) : null}
            {isMarkUnderTimes && children}
          </RowEnd>
        )}
      </View>
    </>
  );
}

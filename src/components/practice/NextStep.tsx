import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStepName } from '@/hooks/flows/useStepName';
import { followingIndex, type Run } from '@/rules/practice/timeline';
import { BLANK_ITEM } from '@/rules/schemas/flowItem';
import { Card } from '../Card';
import { joinFacts } from '../flows/describeSteps';
import { StepThumb } from '../flows/StepThumb';
import { Flag } from '../icons';
import { PoseThumb } from '../poses/PoseThumb';
import { Text } from '../Text';

const THUMB = 'min-h-16 w-[52px]';

/** What follows the step under way, and whether that is because of Repeat. */
export function NextStep({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const step = run.steps[followingIndex(run)];
  const name = useStepName(step ?? BLANK_ITEM);
  const repeat =
    run.repeat !== 'off' &&
    t('practice.repeat.now', { what: t(`practice.repeat.${run.repeat}`) });

  return (
    <Card className="flex-row">
      {step ? (
        <StepThumb item={step} className={THUMB} />
      ) : (
        <PoseThumb pose={undefined} fallback={Flag} className={THUMB} />
      )}
      <View accessible className="flex-1 justify-center px-3 py-1">
        {step && (
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.5}>
            {joinFacts(t('practice.next'), repeat)}
          </Text>
        )}
        <Text variant="farBody" tone={step ? 'ink' : 'muted'} numberOfLines={2}>
          {step
            ? joinFacts(
                name,
                step.side !== null && t(`steps.side.${step.side}`)
              )
            : t('practice.lastStep')}
        </Text>
      </View>
    </Card>
  );
}

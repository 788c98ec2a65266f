import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useChosenLook } from '@/hooks/useChosenLook';
import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useNow';
import { useOneTap } from '@/hooks/useOneTap';
import { formatDay } from '@/i18n/format';
import { addMonths, monthOf, weeksOfMonth } from '@/rules/training/days';
import { Announcement } from '../Announcement';
import { BottomSheet } from '../BottomSheet';
import { IconButton } from '../IconButton';
import { ChevronLeft, ChevronRight } from '../icons';
import { Text } from '../Text';

/** Seven days must fit side by side. */
const MOST_TEXT_SCALE = 1.5;

interface CalendarSheetProps {
  chosen: string;
  onChoose: (day: string) => void;
  onClose: () => void;
}

/** Asks for a day up to today. */
export function CalendarSheet({
  chosen,
  onChoose,
  onClose,
}: CalendarSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(chosen));
  const weeks = weeksOfMonth(month);

  function choose(day: string): void {
    onChoose(day);
    onClose();
  }

  return (
    <BottomSheet title={t('log.otherDay')} onClose={onClose}>
      <View className="flex-row items-center gap-2">
        <IconButton
          repeats
          icon={ChevronLeft}
          label={t('log.earlierMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Announcement
          role="heading"
          variant="strong"
          className="flex-1 text-center"
        >
          {formatDay(`${month}-01`, language, {
            month: 'long',
            year: 'numeric',
          })}
        </Announcement>
        <View className="w-11">
          {month < monthOf(today) && (
            <IconButton
              repeats
              icon={ChevronRight}
              label={t('log.laterMonth')}
              onPress={() => setMonth(addMonths(month, 1))}
            />
          )}
        </View>
      </View>
      <View className="-mx-2.5">
        <View aria-hidden className="flex-row pb-1">
          {weeks[0]?.map((day) => (
            <Text
              key={day}
              variant="tag"
              tone="muted"
              maxFontSizeMultiplier={MOST_TEXT_SCALE}
              className="flex-1 text-center"
            >
              {formatDay(day, language, { weekday: 'narrow' })}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} className="h-11 flex-row">
            {week.map((day) => (
              <View key={day} className="flex-1">
                {monthOf(day) === month && (
                  <Day
                    day={day}
                    today={today}
                    isChosen={day === chosen}
                    onPress={() => choose(day)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

interface DayProps {
  day: string;
  today: string;
  isChosen: boolean;
  onPress: () => void;
}

function Day({ day, today, isChosen, onPress }: DayProps): ReactElement {
  const language = useLanguage();
  const { frame, ink } = useChosenLook();
  const press = useOneTap(onPress);
  const restingFrame = day === today ? 'border-line' : 'border-ground';

  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      aria-label={formatDay(day, language, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
      })}
      disabled={day > today}
      onPress={press}
      className={clsx(
        'grow items-center justify-center rounded border-2 active:opacity-60',
        isChosen ? frame : restingFrame,
        day > today && 'opacity-30'
      )}
    >
      <Text
        variant="button"
        tone={isChosen ? ink : 'ink'}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
      >
        {Number(day.slice(-2))}
      </Text>
    </Pressable>
  );
}

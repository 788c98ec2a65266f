import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useNow';
import { useOneTap } from '@/hooks/useOneTap';
import { formatDay } from '@/i18n/format';
import { addDays } from '@/rules/training/days';
import { Choices } from '../Choices';
import { CalendarDays } from '../icons';
import { CalendarSheet } from './CalendarSheet';

interface DayFieldProps {
  day: string;
  onChange: (day: string) => void;
}

export function DayField({ day, onChange }: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const isRecent = day === today || day === yesterday;
  const [isOpen, setIsOpen] = useState(false);
  const openCalendar = useOneTap(() => setIsOpen(true));

  return (
    <>
      <Choices
        label={t('log.day')}
        options={[
          { value: today, label: t('log.today') },
          { value: yesterday, label: t('log.yesterday') },
          {
            value: 'other',
            label: isRecent ? t('log.otherDay') : formatDay(day, language),
            icon: CalendarDays,
          },
        ]}
        value={isRecent ? day : 'other'}
        onChange={(value) =>
          value === 'other' ? openCalendar() : onChange(value)
        }
      />
      {isOpen && (
        <CalendarSheet
          chosen={day}
          onChoose={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

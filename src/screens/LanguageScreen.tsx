import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { Check } from '@/components/icons';
import { Page } from '@/components/Page';
import { Rows } from '@/components/Rows';
import { Text } from '@/components/Text';
import { useAccount } from '@/context/AccountContext';
import { useProfile } from '@/hooks/useShown';
import { LANGUAGE_NAMES, LANGUAGES } from '@/rules/languages';

const CHOICES = ['system', ...LANGUAGES] as const;

/** Each language is in its own name, so that it can be found from any other. */
export default function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const current = useProfile().language;

  return (
    <Page title={t('settings.language')}>
      <Rows>
        {CHOICES.map((language) => (
          <Pressable
            key={language}
            role="radio"
            aria-checked={language === current}
            accessibilityLanguage={language === 'system' ? undefined : language}
            onPress={() => actions.me.changeSettings({ language })}
            className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
          >
            <Text
              tone={language === current ? 'accent' : 'ink'}
              className="flex-1"
            >
              {language === 'system'
                ? t('settings.systemLanguage')
                : LANGUAGE_NAMES[language]}
            </Text>
            {language === current && <Icon of={Check} tone="accent" />}
          </Pressable>
        ))}
      </Rows>
    </Page>
  );
}

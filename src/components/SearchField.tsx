import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Search, X } from './icons';

interface SearchFieldProps extends ComponentProps<typeof Field> {
  onClear: () => void;
}

export function SearchField({
  onClear,
  ...input
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      labelHidden
      role="searchbox"
      icon={Search}
      autoCorrect={false}
      spellCheck={false}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        input.value !== '' && (
          <IconButton
            bare
            repeats
            icon={X}
            label={t('common.clear')}
            onPress={onClear}
          />
        )
      }
      {...input}
    />
  );
}

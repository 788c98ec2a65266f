import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { Search, X } from '../icons';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onClear: () => void;
  ref: Ref<TextInput>;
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
      label={t('catalog.search')}
      placeholder={t('catalog.searchHint')}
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
      className="flex-1"
      {...input}
    />
  );
}

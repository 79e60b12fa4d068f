import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { inputLimits } from '../../services/api/generatedConstraints';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

const SEARCH_DELAY_MS = 200;

interface SearchFieldProps {
  placeholder: string;
  /** Called with the trimmed text after a pause in typing. */
  onSearch(query: string): void;
  autoFocus?: boolean;
  hasError?: boolean;
  trailing?: ReactNode;
}

/** Holds the typed text itself, so that a keystroke does not render the list again. */
export function SearchField({
  placeholder,
  onSearch,
  trailing,
  ...props
}: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  function changeText(nextText: string) {
    setText(nextText);
    scheduleSearch(nextText.trim());
  }

  return (
    <InputBox
      {...props}
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      // Every search operation has the same limit.
      maxLength={inputLimits.listPatients.query.maxLength}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" />}
      trailing={
        <>
          {text !== '' && (
            <IconButton
              icon="close-circle"
              color="textSecondary"
              label={t('common.clear')}
              onPress={() => changeText('')}
            />
          )}
          {trailing}
        </>
      }
      onChangeText={changeText}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { matchesSearch } from '../../utils/text';
import { BottomSheet } from './BottomSheet';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import type { Option, SelectionProps } from './options';
import { SearchField } from './SearchField';
import { Toolbar } from './Toolbar';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  title: string;
  onClose(): void;
}

/** Selects one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function renderOption(option: Option<Value>) {
    return (
      <ListRow
        key={option.value}
        title={option.label}
        subtitle={option.description}
        isSelected={option.value === value}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        {options.map(renderOption)}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={title} hasList onClose={onClose}>
      <Toolbar>
        <SearchField placeholder={t('common.search')} onSearch={setQuery} />
      </Toolbar>
      <FlatList
        data={options.filter(option =>
          matchesSearch(`${option.label} ${option.description ?? ''}`, query),
        )}
        keyExtractor={option => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState icon="search-outline" message={t('common.noMatches')} />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
});

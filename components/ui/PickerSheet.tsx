import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  createSearchMatcher,
  normalizeSearchText,
} from '@/lib/format/searchText';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 5;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** More words that a search matches. */
  keywords?: readonly string[];
  icon?: IconName;
  hue?: Hue;
  leading?: ReactNode;
}

export interface Choice<Value> {
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

interface PickerSheetProps<Value> extends Choice<Value> {
  isOpen: boolean;
  title: string;
  onClose(): void;
}

export function PickerSheet<Value extends string | number | null>({
  isOpen,
  title,
  onClose,
  onChange,
  ...choice
}: PickerSheetProps<Value>) {
  function selectValue(value: Value) {
    onClose();
    onChange(value);
  }
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} isScrollable={false}>
      <OptionList {...choice} onChange={selectValue} />
    </Sheet>
  );
}

function OptionList<Value>({ options, value, onChange }: Choice<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matchesSearch = createSearchMatcher(search);
  const matches = options.filter(
    ({ label, description = '', keywords = [] }) =>
      !search ||
      matchesSearch(
        normalizeSearchText([label, description, ...keywords].join(' '))
      )
  );

  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <View className="px-4 pb-2">
          <SearchField
            placeholder={t('actions.search')}
            value={search}
            onChangeText={setSearch}
            className="border border-inputBorder"
          />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        contentContainerClassName="px-1"
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            hue={item.hue}
            leading={item.leading}
            isSelected={item.value === value}
            onPress={() => onChange(item.value)}
          />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" className="p-6 text-center">
            {t('states.noMatches')}
          </Text>
        }
      />
    </>
  );
}

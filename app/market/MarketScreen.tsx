import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxButton } from '@/components/inbox/InboxButton';
import { ListingBrowser } from '@/components/market/ListingBrowser';
import { ShopCatalogue } from '@/components/market/ShopCatalogue';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRequireSignIn } from '@/hooks/useSession';
import { TEXT_LIMITS } from '@/lib/generated/textLimits';

export function MarketScreen() {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [section, setSection] = useState<'listings' | 'shop'>('listings');
  // Null while the search field is closed.
  const [search, setSearch] = useState<string | null>(null);
  const settledSearch = useDebouncedValue(search ?? '');
  const isSearching = search !== null;
  useAndroidBack(isSearching ? () => setSearch(null) : undefined);

  return (
    <Screen
      leading="none"
      overline={t('overline')}
      title={t('title')}
      actions={
        <>
          {section === 'listings' && (
            <IconButton
              icon={isSearching ? 'close' : 'magnify'}
              label={t(isSearching ? 'search.close' : 'common:actions.search')}
              onPress={() => setSearch(isSearching ? null : '')}
            />
          )}
          <IconButton
            icon="tag-outline"
            label={t('storefront.own')}
            onPress={() =>
              requireSignIn(() => navigation.navigate('Storefront'))
            }
          />
          <InboxButton />
        </>
      }
      headerContent={
        isSearching ? (
          <SearchField
            autoFocus
            placeholder={t('search.placeholder')}
            value={search}
            onChangeText={(text) => setSearch(text.slice(0, TEXT_LIMITS.name))}
          />
        ) : (
          <SegmentedControl
            variant="header"
            label={t('title')}
            options={[
              {
                value: 'listings',
                icon: 'fish',
                label: t('sections.listings'),
              },
              {
                value: 'shop',
                icon: 'shopping-outline',
                label: t('sections.shop'),
              },
            ]}
            value={section}
            onChange={setSection}
          />
        )
      }
    >
      {section === 'listings' ? (
        <ListingBrowser
          search={settledSearch}
          onClearSearch={() => setSearch(null)}
        />
      ) : (
        <ShopCatalogue onShowListings={() => setSection('listings')} />
      )}
    </Screen>
  );
}

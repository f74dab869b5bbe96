import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KoiActionTiles } from '@/components/koi/detail/KoiActionTiles';
import { KoiDetailFooter } from '@/components/koi/detail/KoiDetailFooter';
import { KoiFacts } from '@/components/koi/detail/KoiFacts';
import { KoiHero } from '@/components/koi/detail/KoiHero';
import { KoiStatistics } from '@/components/koi/detail/KoiStatistics';
import { KoiSyncNotice } from '@/components/koi/detail/KoiSyncNotice';
import { KoiTabs, type KoiTab } from '@/components/koi/detail/KoiTabs';
import { KoiTopBar } from '@/components/koi/detail/KoiTopBar';
import { KoiGate } from '@/components/koi/KoiGate';
import { ReadOnlyNotice } from '@/components/koi/ReadOnlyNotice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useKoiAccess } from '@/hooks/useKoi';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Koi } from '@/lib/sync/recordTypes';

/** From this scroll offset the name in the hero is about to pass under the top bar. */
const TITLE_SCROLL_OFFSET = 120;

export function KoiDetailScreen({ route }: ScreenProps<'KoiDetail'>) {
  const { t } = useTranslation('koi');
  return (
    <KoiGate koiId={route.params.koiId} title={t('list.title')}>
      {(koi) => <KoiDetail koi={koi} />}
    </KoiGate>
  );
}

function KoiDetail({ koi }: { koi: Koi }) {
  const insets = useSafeAreaInsets();
  const access = useKoiAccess(koi);
  const [tab, setTab] = useState<KoiTab>('growth');
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View className="flex-1 bg-background">
      <KoiTopBar koi={koi} access={access} hasTitle={isScrolled} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      >
        <KoiHero koi={koi} />
        <View
          className="-mt-8 gap-3 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <KoiStatistics koi={koi} />
          <OfflineBanner className="rounded-card" />
          <ReadOnlyNotice access={access} />
          <KoiSyncNotice koi={koi} />
          <KoiActionTiles koi={koi} access={access} />
          <KoiTabs koi={koi} tab={tab} onChangeTab={setTab} />
          <KoiFacts koi={koi} />
        </View>
      </ScrollView>
      <KoiDetailFooter koi={koi} tab={tab} isEditable={access === 'editable'} />
    </View>
  );
}

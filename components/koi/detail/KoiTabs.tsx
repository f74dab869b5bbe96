import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Koi } from '@/lib/sync/recordTypes';
import { FamilyTab } from './FamilyTab';
import { GrowthTab } from './GrowthTab';
import { HistoryTab } from './HistoryTab';
import { PhotosTab } from './PhotosTab';

const TAB_PANELS = {
  growth: GrowthTab,
  history: HistoryTab,
  family: FamilyTab,
  photos: PhotosTab,
};

export type KoiTab = keyof typeof TAB_PANELS;

interface KoiTabsProps {
  koi: Koi;
  tab: KoiTab;
  onChangeTab(tab: KoiTab): void;
}

export function KoiTabs({ koi, tab, onChangeTab }: KoiTabsProps) {
  const { t } = useTranslation('koi');
  const Panel = TAB_PANELS[tab];
  return (
    <Card>
      <View role="tablist" className="flex-row border-b border-border">
        {(Object.keys(TAB_PANELS) as KoiTab[]).map((name) => (
          <Pressable
            key={name}
            role="tab"
            aria-selected={name === tab}
            onPress={() => onChangeTab(name)}
            className="min-h-12 flex-auto items-center justify-center px-1 active:opacity-70"
          >
            <Text
              variant={name === tab ? 'bold' : 'strong'}
              color={name === tab ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </Text>
            {name === tab && (
              <View className="absolute inset-x-3.5 bottom-0 h-[3px] rounded-t-full bg-accent" />
            )}
          </Pressable>
        ))}
      </View>
      <Panel koi={koi} />
    </Card>
  );
}

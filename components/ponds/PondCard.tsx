import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Icon } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/StatusPill';
import { SyncMark } from '@/components/ui/SyncMark';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { usePondHeadline } from '@/hooks/usePondHeadline';
import { useIsPondEditable, useOpenWaterTestForm } from '@/hooks/usePonds';
import { useHasLargeText } from '@/hooks/useTextSpace';
import type { Pond } from '@/lib/sync/recordTypes';
import { PARAMETER_STYLES } from '@/lib/water/parameters';
import { PondBanner } from './PondBanner';
import { PondTemperatureFact } from './PondTemperatureFact';

export const PondCard = memo(function PondCard({ pond }: { pond: Pond }) {
  const { t } = useTranslation(['ponds', 'water']);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { status, headline, testAge, topFinding } = usePondHeadline(pond.id);
  const isEditable = useIsPondEditable(pond.id);
  const openTestForm = useOpenWaterTestForm(pond.id);
  const nameWidth = useHasLargeText() ? 'w-full' : 'flex-1';
  const { icon, hue } = topFinding
    ? PARAMETER_STYLES[topFinding.parameter]
    : ({ icon: 'test-tube', hue: 'blue' } as const);

  return (
    <Card borderColor={`${status}Border`}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('PondOverview', { pondId: pond.id })}
        className="active:opacity-80"
      >
        <View
          className={`min-h-12 flex-row flex-wrap content-center items-center justify-between gap-1 py-1.5 pl-3 pr-2 bg-${status}Tint`}
        >
          <View
            className={`flex-row flex-wrap items-baseline gap-x-2 ${nameWidth}`}
          >
            <Text variant="heading" numberOfLines={2} className="shrink">
              {pond.name}
            </Text>
            <Text variant="small" color={status}>
              {formatter.formatQuantity('volume', pond.volumeL)}
            </Text>
          </View>
          <StatusPill status={status} variant="onTint" />
          <Icon name="chevron-right" size={22} color={status} />
        </View>
        <PondBanner pondId={pond.id} />
        <View className="flex-row flex-wrap gap-x-4 gap-y-2 px-3 pt-3">
          <Fact
            icon={icon}
            hue={hue}
            value={headline}
            caption={testAge}
            className="max-w-full grow"
          />
          <PondTemperatureFact pondId={pond.id} />
        </View>
      </Pressable>
      <View className="gap-2 p-3">
        <SyncMark recordId={pond.id} />
        <Button
          variant="tinted"
          isCompact
          icon={isEditable ? 'plus' : 'lock-outline'}
          label={t(isEditable ? 'water:logTest' : 'readOnly.title')}
          accessibilityLabel={`${t('water:logTest')}: ${pond.name}`}
          onPress={() => openTestForm()}
        />
      </View>
    </Card>
  );
});

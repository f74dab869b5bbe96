import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePondHeadline } from '@/hooks/usePondHeadline';
import { useOpenWaterTestForm } from '@/hooks/usePonds';
import { joinParts } from '@/lib/format/text';
import { STATUS_ICONS } from '@/lib/theme/icons';

/** The pond's status, which opens the latest test, above the rows in `children`. */
export function PondStatusTile({
  pondId,
  children,
}: {
  pondId: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, headline, testAge, rangeSummary, latestTest, topFinding } =
    usePondHeadline(pondId);
  const openTestForm = useOpenWaterTestForm(pondId);

  function openStatus() {
    if (latestTest && status !== 'grey')
      navigation.navigate('WaterTestDetail', { testId: latestTest.id });
    else openTestForm();
  }

  return (
    <Card borderColor={`${status}Border`}>
      <Pressable
        role="button"
        onPress={openStatus}
        className={`flex-row items-center gap-3 p-3 active:opacity-80 bg-${status}Tint`}
      >
        <Icon name={STATUS_ICONS[status]} size={34} color={status} />
        <View className="flex-1">
          <Text variant="heading" color={status}>
            {topFinding && status !== 'green'
              ? `${t(`status.${status}`)}: ${headline}`
              : headline}
          </Text>
          <Text variant="small" color={status}>
            {joinParts([testAge, rangeSummary])}
          </Text>
        </View>
        <Icon name="chevron-right" size={22} color={status} />
      </Pressable>
      {children}
    </Card>
  );
}

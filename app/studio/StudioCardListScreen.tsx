import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KoiPickerSheet } from '@/components/koi/KoiPickerSheet';
import { CardRow } from '@/components/studio/CardRow';
import { CreditBalance } from '@/components/subscription/CreditBalance';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { SkeletonCards, SkeletonRow } from '@/components/ui/Skeleton';
import { useCurrentKoi, useOpenKoiForm } from '@/hooks/useKoi';
import { useStudioCards } from '@/hooks/useStudioCards';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/lib/navigation/routes';

export function StudioCardListScreen({
  navigation,
}: ScreenProps<'StudioCards'>) {
  const { t } = useTranslation('studio');
  const cards = useStudioCards();
  const refreshProps = usePullToRefresh(cards);
  const currentKoi = useCurrentKoi();
  const openKoiForm = useOpenKoiForm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasKoi = currentKoi.length > 0;
  const hasCards = Boolean(cards.data?.length);
  const startCard = () => (hasKoi ? setIsPickerOpen(true) : openKoiForm());

  return (
    <Screen
      overline={t('list.overline')}
      title={t('list.title')}
      actions={
        <IconButton
          icon="qrcode-scan"
          label={t('scan.title')}
          onPress={() => navigation.navigate('ScanCard')}
        />
      }
      footer={
        hasKoi &&
        hasCards && (
          <Button
            icon="plus"
            label={t('create.title')}
            className="flex-1"
            onPress={startCard}
          />
        )
      }
    >
      <ScreenList
        data={cards.data}
        {...refreshProps}
        renderItem={({ item }) => (
          <Card>
            <CardRow
              card={item}
              onPress={() =>
                navigation.navigate('StudioCard', {
                  koiId: item.koiId ?? undefined,
                  cardId: item.id,
                })
              }
            />
          </Card>
        )}
        ListEmptyComponent={
          <QueryContent
            query={cards}
            skeleton={
              <SkeletonCards count={3}>
                <SkeletonRow leadingClassName="h-24 w-20 rounded-field" />
              </SkeletonCards>
            }
          >
            {() => (
              <EmptyState
                title={t('list.empty')}
                message={t('list.emptyMessage')}
                action={{
                  icon: 'plus',
                  label: t(hasKoi ? 'list.chooseKoi' : 'list.addKoi'),
                  onPress: startCard,
                }}
              />
            )}
          </QueryContent>
        }
        ListFooterComponent={CreditBalance}
      />
      {isPickerOpen && (
        <KoiPickerSheet
          title={t('list.chooseKoi')}
          koiList={currentKoi}
          onChange={(koiId) => navigation.navigate('NewStudioCard', { koiId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { PhotoOriginTiles } from '@/components/scan/PhotoOriginTiles';
import { ScanOutcome } from '@/components/scan/ScanOutcome';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Notice } from '@/components/ui/Notice';
import { ImageTile } from '@/components/ui/PhotoTile';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useConnection';
import { useScan } from '@/hooks/useScan';
import { useProfile } from '@/hooks/useSession';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useScanStore } from '@/lib/store/scan';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation(['scan', 'common']);
  const profile = useProfile();
  const isOnline = useIsOnline();
  const scan = useScan();
  const photo = scan.variables;
  const fish = scan.data?.fish;
  if (!profile) return <MissingRecordScreen title={t('title')} />;

  function acceptResult() {
    if (fish && photo) useScanStore.getState().onAccept?.(fish, photo);
    navigation.goBack();
  }

  return (
    <Screen
      leading="close"
      overline={t('overline')}
      title={t('title')}
      footer={
        fish && (
          <Button
            label={t('accept')}
            icon="check"
            className="flex-1"
            onPress={acceptResult}
          />
        )
      }
    >
      {photo ? (
        <ScreenScroll>
          <ImageTile
            source={{ uri: photo.uri }}
            label={t('photo')}
            className="aspect-[3/2] w-full"
          />
          <ScanOutcome scan={scan} />
          {!scan.isPending && (
            <Section title={t('anotherPhoto')}>
              <PhotoOriginTiles onPicked={scan.mutate} />
            </Section>
          )}
        </ScreenScroll>
      ) : (
        <ScreenScroll>
          {!isOnline && (
            <Notice
              icon="cloud-off-outline"
              hue="slate"
              title={t('common:states.needsConnection')}
              message={t('offline')}
            />
          )}
          <EmptyState title={t('intro.title')} message={t('intro.message')} />
          <PhotoOriginTiles onPicked={scan.mutate} />
          <Notice icon="lightbulb-outline" message={t('intro.tip')} />
        </ScreenScroll>
      )}
    </Screen>
  );
}

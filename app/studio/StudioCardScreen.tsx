import { useTranslation } from 'react-i18next';
import { CardCreator } from '@/components/studio/CardCreator';
import { CardViewer } from '@/components/studio/CardViewer';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useKoi } from '@/hooks/useKoi';
import { useStudioCards } from '@/hooks/useStudioCards';
import type { ScreenProps } from '@/lib/navigation/routes';

/** Shows the card `cardId`, else the koi's newest card, else the form for its first one. */
export function StudioCardScreen({
  route,
  navigation,
}: ScreenProps<'StudioCard'>) {
  const { t } = useTranslation('studio');
  const { koiId, cardId } = route.params ?? {};
  const koi = useKoi(koiId);
  const cards = useStudioCards();

  if (!cards.data) {
    return (
      <Screen overline={koi?.name} title={t('card.title')}>
        <ScreenScroll>
          <QueryContent
            query={cards}
            skeleton={<SkeletonList count={1} imageHeight={420} />}
          >
            {() => null}
          </QueryContent>
        </ScreenScroll>
      </Screen>
    );
  }
  const koiCards = cards.data.filter((card) => card.koiId === koiId);
  const card = cards.data.find(({ id }) => id === cardId) ?? koiCards[0];
  if (!card)
    return koi ? (
      <CardCreator koi={koi} />
    ) : (
      <MissingRecordScreen title={t('card.title')} />
    );
  return (
    <CardViewer
      key={card.id}
      card={card}
      otherCards={koiCards.filter(({ id }) => id !== card.id)}
      onSelectCard={(id) => navigation.setParams({ cardId: id })}
    />
  );
}

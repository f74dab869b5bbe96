import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CreditBalance } from '@/components/subscription/CreditBalance';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCardExport } from '@/hooks/useCardExport';
import { checkStudioCredit } from '@/hooks/useSubscription';
import { getPrivateImageSource } from '@/lib/api/images';
import type { StudioCard } from '@/lib/api/services/studioCards';
import { CardFace } from './CardFace';
import { CardRow } from './CardRow';
import { CardSettings } from './CardSettings';

interface CardViewerProps {
  card: StudioCard;
  otherCards: StudioCard[];
  onSelectCard(cardId: string): void;
}

export function CardViewer({
  card,
  otherCards,
  onSelectCard,
}: CardViewerProps) {
  const { t } = useTranslation(['studio', 'common']);
  const navigation = useNavigation();
  const { cardRef, saveCard, shareCard } = useCardExport(card.code);
  const [imageState, setImageState] = useState<'loading' | 'loaded' | 'failed'>(
    'loading'
  );
  const { koiId } = card;
  // A snapshot taken before the picture has loaded would be an empty card.
  const exportButtonProps = {
    isDisabled: imageState !== 'loaded',
    className: 'flex-1',
  };

  return (
    <Screen
      overline={card.name}
      title={t('card.title')}
      actions={
        koiId &&
        !card.isTransferred && (
          <IconButton
            icon="refresh"
            label={t('create.title')}
            onPress={() =>
              checkStudioCredit() &&
              navigation.navigate('NewStudioCard', { koiId })
            }
          />
        )
      }
      footer={
        <>
          <Button
            variant="tinted"
            icon="tray-arrow-down"
            label={t('card.save')}
            onPress={saveCard}
            {...exportButtonProps}
          />
          <Button
            icon="share-variant-outline"
            label={t('common:actions.share')}
            onPress={shareCard}
            {...exportButtonProps}
          />
        </>
      }
    >
      <ScreenScroll>
        {imageState === 'failed' && (
          <Notice
            hue="slate"
            icon="image-off-outline"
            message={t('card.imageFailed')}
          >
            <Button
              variant="outline"
              isCompact
              label={t('common:actions.retry')}
              onPress={() => setImageState('loading')}
            />
          </Notice>
        )}
        <CardFace ref={cardRef} card={card}>
          {imageState !== 'failed' && (
            <Image
              source={getPrivateImageSource(card.imageUrl)}
              accessible
              alt={t('card.picture', { name: card.name })}
              onLoad={() => setImageState('loaded')}
              onError={() => setImageState('failed')}
              style={{ height: '100%', aspectRatio: 1 }}
            />
          )}
        </CardFace>
        <CreditBalance />
        <CardSettings card={card} />
        {otherCards.length > 0 && (
          <Section title={t('card.otherCards')}>
            <ListCard>
              {otherCards.map((otherCard) => (
                <CardRow
                  key={otherCard.id}
                  card={otherCard}
                  onPress={() => onSelectCard(otherCard.id)}
                />
              ))}
            </ListCard>
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}

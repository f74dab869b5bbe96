import { Image } from 'expo-image';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Bowl } from '@/components/ui/Bowl';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { StudioCard } from '@/lib/api/services/studioCards';
import { joinParts } from '@/lib/format/text';
import { PALETTES } from '@/lib/theme/tokens';

const QR_SIZE = 112;
const QR_QUIET_ZONE = 8;

type CardValues = Pick<
  StudioCard,
  'name' | 'variety' | 'sex' | 'birthYear' | 'lengthCm' | 'isIllustration'
> &
  Partial<Pick<StudioCard, 'code' | 'qrPayload'>>;

interface CardFaceProps {
  /** Without `code` and `qrPayload`, the card is a preview. */
  card: CardValues;
  /** The picture. */
  children: ReactNode;
  ref?: Ref<View>;
}

export function CardFace({ card, children, ref }: CardFaceProps) {
  const { t } = useTranslation('studio');
  return (
    <View
      ref={ref}
      collapsable={false}
      className="w-full max-w-[400px] self-center overflow-hidden rounded-sheet border border-border bg-surface"
    >
      <Bowl gradient="deepWater" className="aspect-[5/6] items-center">
        {children}
        <View className="absolute left-3 top-3 flex-row items-center gap-2 rounded-full bg-imageLabel py-1 pl-1 pr-3">
          <Image
            source={require('@/assets/app-mark.png')}
            alt=""
            style={{ width: 24, height: 24, borderRadius: 12 }}
          />
          <CardText variant="overline" color="onHeader">
            {t('card.brand')}
          </CardText>
        </View>
        <View className="absolute bottom-3 right-3 items-end gap-1">
          {card.isIllustration && <PictureLabel text={t('illustration')} />}
          {card.code && (
            <PictureLabel text={t('card.number', { code: card.code })} />
          )}
        </View>
      </Bowl>
      <View className="h-1 bg-accent" />
      <View className="flex-row items-center gap-2 py-3 pl-5 pr-3">
        <CardDetails card={card} />
        <CardQrCode payload={card.qrPayload} />
      </View>
    </View>
  );
}

/** The card is shared as a picture, so its text grows only a little with the phone's setting. */
function CardText(props: TextProps) {
  return <Text maxFontSizeMultiplier={1.2} {...props} />;
}

function PictureLabel({ text }: { text: string }) {
  return (
    <View className="rounded-full bg-imageLabel px-2.5 py-1">
      <CardText variant="overline" color="onHeader">
        {text}
      </CardText>
    </View>
  );
}

function CardDetails({ card }: { card: CardValues }) {
  const { t } = useTranslation('studio');
  const { formatQuantity } = useFormatter();
  const getVarietyName = useVarietyName();
  const sex = card.sex !== 'unknown' && t(`card.sex.${card.sex}`);
  return (
    <View className="flex-1">
      <CardText
        variant={card.name.length > 9 ? 'heading' : 'display'}
        numberOfLines={3}
      >
        {card.name}
      </CardText>
      <CardText color="textSecondary">
        {joinParts([getVarietyName(card.variety), sex])}
      </CardText>
      <View className="flex-row flex-wrap gap-x-5">
        {card.lengthCm !== null && (
          <CardFact
            label={t('card.length')}
            value={formatQuantity('length', card.lengthCm)}
          />
        )}
        {card.birthYear !== null && (
          <CardFact label={t('card.born')} value={card.birthYear} />
        )}
      </View>
    </View>
  );
}

function CardFact({ label, value }: { label: string; value: string | number }) {
  return (
    <View accessible className="pt-2">
      <CardText variant="overline" color="textSecondary">
        {label}
      </CardText>
      <CardText variant="bold">{value}</CardText>
    </View>
  );
}

function CardQrCode({ payload }: { payload?: string }) {
  const { t } = useTranslation('studio');
  if (!payload) {
    return (
      <View
        className="items-center justify-center rounded-field bg-surfaceMuted"
        style={{ width: QR_SIZE, height: QR_SIZE }}
      >
        <Icon name="qrcode" size={56} color="inputBorder" />
      </View>
    );
  }
  // Scanners expect dark modules on white in both themes.
  return (
    <View
      accessible
      role="img"
      aria-label={t('card.qrCode')}
      className="overflow-hidden rounded-lg"
    >
      <QRCode
        value={payload}
        size={QR_SIZE}
        quietZone={QR_QUIET_ZONE}
        color={PALETTES.light.header}
        backgroundColor={PALETTES.light.surface}
      />
    </View>
  );
}

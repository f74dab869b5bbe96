import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KoiPortrait } from '@/components/koi/KoiPortrait';
import { SexIcon } from '@/components/koi/SexIcon';
import { Card } from '@/components/ui/Card';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLatestSize } from '@/hooks/useKoi';
import { useVarietyName } from '@/hooks/useVarietyName';
import { joinParts } from '@/lib/format/text';
import {
  PARENT_FIELDS,
  type ParentRole,
  type ParentSlot,
  type Relative,
} from '@/lib/rules/familyTree';

interface ParentNodeProps {
  slot: ParentSlot;
  /** Grandparents are compact. */
  isCompact?: boolean;
  /** Absent when there is nothing to open or link. */
  onPress?(): void;
}

export function ParentNode({
  slot: { role, relative, childName },
  isCompact = false,
  onPress,
}: ParentNodeProps) {
  const { t } = useTranslation('family');
  const getVarietyName = useVarietyName();
  const roleName = childName
    ? t(`parentOf.${role}`, { name: childName })
    : t(`roles.${role}`);
  const details = relative
    ? [relative.name, relative.variety && getVarietyName(relative.variety)]
    : [t(onPress ? `link.${role}` : 'unknown')];
  const label = `${roleName}: ${details.filter(Boolean).join(', ')}`;
  const content = (
    <FontScaleLimit max={1.2}>
      {relative ? (
        <RelativeCard relative={relative} role={role} isCompact={isCompact} />
      ) : (
        <EmptySlot
          role={role}
          isLinkable={onPress !== undefined}
          isCompact={isCompact}
        />
      )}
    </FontScaleLimit>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} className="flex-1">
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="flex-1 active:opacity-80"
    >
      {content}
    </Pressable>
  );
}

interface SlotContentProps {
  role: ParentRole;
  isCompact: boolean;
}

function EmptySlot({
  role,
  isLinkable,
  isCompact,
}: SlotContentProps & { isLinkable: boolean }) {
  const { t } = useTranslation('family');
  return (
    <View
      className={`grow items-center justify-center gap-1.5 rounded-card border border-dashed ${isCompact ? 'min-h-28' : 'min-h-36'} ${isLinkable ? 'border-inputBorder bg-surface p-1' : 'border-greyBorder'}`}
    >
      {isLinkable ? (
        <IconCircle name="plus" />
      ) : (
        <SexIcon sex={PARENT_FIELDS[role].sex} size={22} />
      )}
      <Text
        variant={isCompact ? 'captionStrong' : 'strong'}
        color={isLinkable ? 'link' : 'textSecondary'}
        className="text-center"
      >
        {t(isLinkable ? `link.${role}` : 'unknown')}
      </Text>
    </View>
  );
}

function RelativeCard({
  relative,
  role,
  isCompact,
}: SlotContentProps & { relative: Relative }) {
  const { t } = useTranslation('family');
  const formatter = useFormatter();
  const getVarietyName = useVarietyName();
  const size = useLatestSize(relative.koi?.id);
  const pictureClasses = isCompact
    ? 'aspect-square w-full'
    : 'aspect-[5/3] w-full';
  const details = [
    relative.variety && getVarietyName(relative.variety),
    !isCompact && size && formatter.formatQuantity('length', size.lengthCm),
  ];

  return (
    <Card className="grow">
      {relative.koi ? (
        <KoiPortrait
          koi={relative.koi}
          pose={isCompact ? 'upright' : 'wide'}
          isMirrored={role === 'father'}
          hasRipples={!isCompact}
          className={pictureClasses}
        />
      ) : (
        <View
          className={`items-center justify-center bg-surfaceMuted px-0.5 ${pictureClasses}`}
        >
          <Icon
            name={relative.ancestor ? 'certificate-outline' : 'fish'}
            size={24}
          />
          <Text
            variant="captionStrong"
            color="textSecondary"
            className="text-center"
          >
            {t(relative.ancestor ? 'fromPedigree' : 'nameOnly')}
          </Text>
        </View>
      )}
      <View className={isCompact ? 'items-center px-1 py-1.5' : 'px-3 py-2'}>
        <View className="max-w-full flex-row flex-wrap items-center justify-between gap-x-1">
          <View className="max-w-full flex-row items-center gap-0.5">
            <Text
              variant={isCompact ? 'label' : 'heading'}
              numberOfLines={1}
              className="shrink"
            >
              {relative.name}
            </Text>
            <SexIcon sex={PARENT_FIELDS[role].sex} size={isCompact ? 14 : 17} />
          </View>
          {!isCompact && (
            <Text variant="small" color="textSecondary">
              {t(`roles.${role}`)}
            </Text>
          )}
        </View>
        <Text
          variant={isCompact ? 'caption' : 'small'}
          color="textSecondary"
          numberOfLines={2}
          className={isCompact ? 'text-center' : ''}
        >
          {joinParts(details)}
        </Text>
      </View>
    </Card>
  );
}

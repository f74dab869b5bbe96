import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KoiPortrait } from '@/components/koi/KoiPortrait';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFamilyTree } from '@/hooks/useFamilyTree';
import { useVarietyName } from '@/hooks/useVarietyName';
import { joinParts } from '@/lib/format/text';
import type { ParentSlot } from '@/lib/rules/familyTree';
import type { Koi } from '@/lib/sync/recordTypes';
import { TabLink } from './TabParts';

const MAX_OFFSPRING_COUNT = 5;
const PORTRAIT_CLASSES = 'h-12 w-12 rounded-field';

export function FamilyTab({ koi }: { koi: Koi }) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const { branches, offspring } = useFamilyTree(koi);
  const openFamilyTree = () =>
    navigation.navigate('FamilyTree', { koiId: koi.id });

  return (
    <>
      <View className="pb-2">
        <GroupHeading title={t('family.parents')} />
        {branches.map(({ parent }) => (
          <ParentRow
            key={parent.role}
            slot={parent}
            onPressUnlinked={openFamilyTree}
          />
        ))}
        <GroupHeading title={t('family.offspring')} />
        {offspring.slice(0, MAX_OFFSPRING_COUNT).map((child) => (
          <RelativeRow
            key={child.id}
            koi={child}
            value={String(child.birthYear ?? '')}
          />
        ))}
        {offspring.length === 0 && (
          <Text variant="small" color="textSecondary" className="px-3 py-2">
            {t('family.noOffspring')}
          </Text>
        )}
      </View>
      {offspring.length > MAX_OFFSPRING_COUNT && (
        <TabLink
          caption={t('family.offspring')}
          label={t('detail.all', { total: offspring.length })}
          onPress={openFamilyTree}
        />
      )}
    </>
  );
}

function GroupHeading({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      className="px-3 pt-3"
    >
      {title}
    </Text>
  );
}

function RelativeRow({ koi, value }: { koi: Koi; value: string }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<KoiPortrait koi={koi} className={PORTRAIT_CLASSES} />}
      title={koi.name}
      subtitle={useVarietyName()(koi.variety)}
      value={value}
      onPress={() =>
        navigation.dispatch(StackActions.push('KoiDetail', { koiId: koi.id }))
      }
    />
  );
}

interface ParentRowProps {
  slot: ParentSlot;
  onPressUnlinked(): void;
}

function ParentRow({
  slot: { role, relative },
  onPressUnlinked,
}: ParentRowProps) {
  const { t } = useTranslation('koi');
  const getVarietyName = useVarietyName();
  const roleName = t(`fields.${role}`);
  if (relative?.koi) return <RelativeRow koi={relative.koi} value={roleName} />;

  const variety = relative?.variety;
  return (
    <ListRow
      leading={
        variety ? (
          <VarietyPortrait variety={variety} className={PORTRAIT_CLASSES} />
        ) : (
          <IconCircle name="fish" hue="slate" size={48} />
        )
      }
      title={relative?.name ?? t('family.notLinked')}
      subtitle={
        relative
          ? joinParts([
              variety && getVarietyName(variety),
              t('family.external'),
            ])
          : undefined
      }
      value={roleName}
      onPress={onPressUnlinked}
    />
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KoiPortrait } from '@/components/koi/KoiPortrait';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useKoi } from '@/hooks/useKoi';
import { useRecordsBy } from '@/hooks/useRecords';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { Koi } from '@/lib/sync/recordTypes';
import { TabLink } from './TabParts';

const MAX_OFFSPRING_COUNT = 5;
const PORTRAIT_CLASSES = 'h-12 w-12 rounded-field';

export function FamilyTab({ koi }: { koi: Koi }) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const offspring = [
    ...useRecordsBy('koi', 'motherId', koi.id),
    ...useRecordsBy('koi', 'fatherId', koi.id),
  ];
  const openFamilyTree = () =>
    navigation.navigate('FamilyTree', { koiId: koi.id });

  return (
    <>
      <View className="pb-2">
        <GroupHeading title={t('family.parents')} />
        <ParentRow
          roleName={t('fields.mother')}
          parentId={koi.motherId}
          externalParent={koi.externalMother}
          onPressUnlinked={openFamilyTree}
        />
        <ParentRow
          roleName={t('fields.father')}
          parentId={koi.fatherId}
          externalParent={koi.externalFather}
          onPressUnlinked={openFamilyTree}
        />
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
  roleName: string;
  parentId: string | null;
  externalParent: Koi['externalMother'];
  onPressUnlinked(): void;
}

function ParentRow({
  roleName,
  parentId,
  externalParent,
  onPressUnlinked,
}: ParentRowProps) {
  const { t } = useTranslation('koi');
  const getVarietyName = useVarietyName();
  const parent = useKoi(parentId);
  if (parent) return <RelativeRow koi={parent} value={roleName} />;

  const variety = externalParent?.variety;
  return (
    <ListRow
      leading={
        variety ? (
          <VarietyPortrait variety={variety} className={PORTRAIT_CLASSES} />
        ) : (
          <IconCircle name="fish" hue="slate" size={48} />
        )
      }
      title={externalParent?.name ?? t('family.notLinked')}
      subtitle={
        externalParent
          ? [variety && getVarietyName(variety), t('family.external')]
              .filter(Boolean)
              .join(' · ')
          : undefined
      }
      value={roleName}
      onPress={onPressUnlinked}
    />
  );
}

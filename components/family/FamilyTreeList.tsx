import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KoiCard } from '@/components/koi/KoiCard';
import { Icon } from '@/components/ui/Icon';
import { ScreenList } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { FamilyTree, ParentSlot } from '@/lib/rules/familyTree';
import type { Koi } from '@/lib/sync/recordTypes';
import { AncestorGraph } from './AncestorGraph';
import { GenerationLabel } from './GenerationLabel';
import { RootNode } from './RootNode';

interface FamilyTreeListProps {
  koi: Koi;
  tree: FamilyTree;
  /** Returns the action that edits the link of `slot`, if it can be edited. */
  getLinkAction(slot: ParentSlot): (() => void) | undefined;
}

/** The graph heads a virtualised grid, because one pairing can have hundreds of offspring. */
export function FamilyTreeList({
  koi,
  tree: { branches, offspring },
  getLinkAction,
}: FamilyTreeListProps) {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const openKoi = (koiId: string) =>
    navigation.dispatch(StackActions.push('KoiDetail', { koiId }));

  function getSlotAction(slot: ParentSlot) {
    const ownKoi = slot.relative?.koi;
    return ownKoi ? () => openKoi(ownKoi.id) : getLinkAction(slot);
  }

  return (
    <ScreenList
      data={offspring}
      numColumns={2}
      initialNumToRender={2}
      columnWrapperClassName="justify-center gap-3"
      ListHeaderComponent={
        <View>
          <AncestorGraph branches={branches} getSlotAction={getSlotAction} />
          <RootNode koi={koi} onPress={() => openKoi(koi.id)} />
          {offspring.length > 0 && (
            <View className="items-center gap-2">
              <View className="h-6 w-0.5 bg-inputBorder" />
              <GenerationLabel
                label={t('offspring', { number: offspring.length })}
              />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        <View className="flex-row items-center justify-center gap-2">
          <Icon name="gesture-tap" />
          <Text variant="small" color="textSecondary" className="shrink">
            {t('noOffspring')}
          </Text>
        </View>
      }
      renderItem={({ item, index }) => (
        <View className="max-w-[48.3%] flex-1">
          <KoiCard koi={item} isMirrored={index % 2 === 1} onPress={openKoi} />
        </View>
      )}
    />
  );
}

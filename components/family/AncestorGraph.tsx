import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FamilyBranch, ParentSlot } from '@/lib/rules/familyTree';
import { Connector } from './Connector';
import { GenerationLabel } from './GenerationLabel';
import { ParentNode } from './ParentNode';

interface AncestorGraphProps {
  branches: readonly FamilyBranch[];
  /** Returns what a tap on `slot` does, if anything. */
  getSlotAction(slot: ParentSlot): (() => void) | undefined;
}

/** Grandparents above parents, ending in the line that leads to the koi itself. */
export function AncestorGraph({ branches, getSlotAction }: AncestorGraphProps) {
  const { t } = useTranslation('family');
  const hasParent = branches.some(({ parent }) => parent.relative);
  return (
    <View>
      {hasParent && (
        <>
          <GenerationLabel label={t('grandparents')} className="pb-2" />
          <View className="flex-row gap-3">
            {branches.map(({ parent, grandparents }) => (
              <View key={parent.role} className="flex-1">
                <View className="grow flex-row gap-1.5">
                  {grandparents.map((slot) => (
                    <ParentNode
                      key={slot.role}
                      slot={slot}
                      isCompact
                      onPress={getSlotAction(slot)}
                    />
                  ))}
                </View>
                <Connector stemHeight={32} />
              </View>
            ))}
          </View>
        </>
      )}
      <GenerationLabel
        label={t('parents')}
        className={hasParent ? '-mt-6 pb-2' : 'pb-2'}
      />
      <View className="flex-row gap-3">
        {branches.map(({ parent }) => (
          <ParentNode
            key={parent.role}
            slot={parent}
            onPress={getSlotAction(parent)}
          />
        ))}
      </View>
      <Connector stemHeight={24} />
    </View>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyActions } from '@/components/family/FamilyActions';
import { FamilyTreeList } from '@/components/family/FamilyTreeList';
import { ParentSheet } from '@/components/family/ParentSheet';
import { ROLE_ICONS } from '@/components/family/roleIcons';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { useFamilyTree, useParentLinks } from '@/hooks/useFamilyTree';
import { useKoi } from '@/hooks/useKoi';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Koi } from '@/lib/sync/recordTypes';

export function FamilyTreeScreen({ route }: ScreenProps<'FamilyTree'>) {
  const { t } = useTranslation('family');
  const koi = useKoi(route.params.koiId);
  return koi ? (
    <FamilyTreeContent koi={koi} />
  ) : (
    <MissingRecordScreen title={t('title')} />
  );
}

function FamilyTreeContent({ koi }: { koi: Koi }) {
  const { t } = useTranslation('family');
  const tree = useFamilyTree(koi);
  const { editedLink, getLinkAction, stopEditing } = useParentLinks();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const linkActions = tree.branches.flatMap(({ parent }) => {
    const onPress = getLinkAction(parent);
    const subtitle = parent.relative?.name ?? t('notLinked');
    return onPress
      ? [
          {
            ...ROLE_ICONS[parent.role],
            title: t(`roles.${parent.role}`),
            subtitle,
            onPress,
          },
        ]
      : [];
  });

  return (
    <Screen
      overline={`${koi.name} · ${t('generations', { count: tree.generationCount })}`}
      title={t('title')}
      actions={
        linkActions.length > 0 && (
          <IconButton
            icon="link-variant-plus"
            label={t('editParents')}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      footer={<FamilyActions koi={koi} />}
    >
      <FamilyTreeList koi={koi} tree={tree} getLinkAction={getLinkAction} />
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('editParents')}
        onClose={() => setIsMenuOpen(false)}
        actions={linkActions}
      />
      {editedLink && <ParentSheet {...editedLink} onClose={stopEditing} />}
    </Screen>
  );
}

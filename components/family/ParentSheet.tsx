import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKoiOptions } from '@/components/koi/pickerOptions';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Sheet } from '@/components/ui/Sheet';
import { linkOwnParent, setExternalParent } from '@/hooks/useFamilyTree';
import { useRecords } from '@/hooks/useRecords';
import {
  listParentCandidates,
  PARENT_FIELDS,
  type ParentRole,
} from '@/lib/rules/familyTree';
import { askConfirmation } from '@/lib/store/dialog';
import { showErrorToast, showToast } from '@/lib/store/toast';
import type { Koi } from '@/lib/sync/recordTypes';
import { ExternalParentSheet } from './ExternalParentSheet';

interface ParentSheetProps {
  child: Koi;
  role: ParentRole;
  onClose(): void;
}

/** Links, changes or removes one parent of `child`. It is open while it is mounted. */
export function ParentSheet({ child, role, onClose }: ParentSheetProps) {
  const { t } = useTranslation(['family', 'common']);
  const [step, setStep] = useState<'menu' | 'own' | 'external'>('menu');
  const allKoi = useRecords('koi');
  const candidates = useMemo(
    () => listParentCandidates(child, role, allKoi),
    [child, role, allKoi]
  );
  const options = useKoiOptions(candidates);
  const title = t(`parentOf.${role}`, { name: child.name });
  const parentId = child[PARENT_FIELDS[role].id];
  const external = child[PARENT_FIELDS[role].external];

  async function linkParent(candidateId: string) {
    const problem = await linkOwnParent(child, role, candidateId);
    const parent = candidates.find(({ id }) => id === candidateId)?.name;
    if (problem)
      showToast(
        t(`problems.${problem}`, { parent, child: child.name }),
        'error'
      );
  }

  async function removeParent() {
    onClose();
    const isConfirmed = await askConfirmation({
      icon: 'link-variant-off',
      title: t('remove.title'),
      message: t('remove.message', { name: child.name }),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await setExternalParent(child, role, null);
  }

  if (step === 'external')
    return (
      <ExternalParentSheet
        child={child}
        role={role}
        title={title}
        onClose={onClose}
      />
    );
  if (step === 'own') {
    return (
      <PickerSheet
        isOpen
        title={title}
        onClose={onClose}
        options={options}
        value={parentId ?? undefined}
        onChange={(id) => void linkParent(id).catch(showErrorToast)}
      />
    );
  }
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="fish"
          title={t('own.title')}
          subtitle={t(candidates.length > 0 ? 'own.hint' : 'own.none')}
          onPress={candidates.length > 0 ? () => setStep('own') : undefined}
        />
        <ListRow
          icon="pencil-outline"
          hue="purple"
          title={t(external ? 'external.edit' : 'external.title')}
          subtitle={external?.name ?? t('external.hint')}
          onPress={() => setStep('external')}
        />
        {(parentId || external) && (
          <ListRow
            icon="link-variant-off"
            isDestructive
            title={t('remove.action')}
            onPress={removeParent}
          />
        )}
      </ListCard>
    </Sheet>
  );
}

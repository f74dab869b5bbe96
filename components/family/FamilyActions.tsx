import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { useOpenKoiForm } from '@/hooks/useKoi';
import {
  PARENT_FIELDS,
  PARENT_ROLES,
  type ParentRole,
} from '@/lib/rules/familyTree';
import { isPastKoi } from '@/lib/rules/koiFilter';
import type { Koi } from '@/lib/sync/recordTypes';
import { ROLE_ICONS } from './roleIcons';

export function FamilyActions({ koi }: { koi: Koi }) {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const openKoiForm = useOpenKoiForm();
  const [isAskingRole, setIsAskingRole] = useState(false);
  const knownRole = PARENT_ROLES.find(
    (role) => PARENT_FIELDS[role].sex === koi.sex
  );
  const addOffspring = (role: ParentRole) =>
    openKoiForm({ [PARENT_FIELDS[role].id]: koi.id });

  return (
    <>
      <Button
        variant="tinted"
        icon="plus"
        label={t('addOffspring')}
        className="max-w-[55%] grow self-stretch"
        onPress={() =>
          knownRole ? addOffspring(knownRole) : setIsAskingRole(true)
        }
      />
      {!isPastKoi(koi) && (
        <Button
          icon="heart-multiple-outline"
          label={t('planPairing')}
          className="flex-auto self-stretch"
          onPress={() => navigation.navigate('Pairing', { koiId: koi.id })}
        />
      )}
      <ActionSheet
        isOpen={isAskingRole}
        title={t('askRole', { name: koi.name })}
        onClose={() => setIsAskingRole(false)}
        actions={PARENT_ROLES.map((role) => ({
          ...ROLE_ICONS[role],
          title: t(`roles.${role}`),
          onPress: () => addOffspring(role),
        }))}
      />
    </>
  );
}

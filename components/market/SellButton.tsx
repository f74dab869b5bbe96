import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKoiOptions } from '@/components/koi/pickerOptions';
import { Button } from '@/components/ui/Button';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { useHasPulled, useRecords } from '@/hooks/useRecords';
import { useRequireSignIn } from '@/hooks/useSession';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';

/** Asks which koi to list, and opens the listing form. */
export function SellButton({ className }: { className: string }) {
  const { t } = useTranslation('market');
  const requireSignIn = useRequireSignIn();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon="tag-outline"
        label={t('storefront.sell')}
        onPress={() => requireSignIn(() => setIsOpen(true))}
        className={className}
      />
      {isOpen && <KoiChoiceSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function KoiChoiceSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const hasPulled = useHasPulled();
  const allKoi = useRecords('koi');
  const options = useKoiOptions(
    useMemo(() => allKoi.filter(({ status }) => status === 'active'), [allKoi])
  );
  const sheet = { isOpen: true, title: t('storefront.sell'), onClose };

  if (options.length === 0) {
    return (
      <Sheet {...sheet}>
        {hasPulled ? (
          <Text color="textSecondary">{t('storefront.noKoi')}</Text>
        ) : (
          <SkeletonList count={2} />
        )}
      </Sheet>
    );
  }
  return (
    <PickerSheet
      {...sheet}
      options={options}
      value={undefined}
      onChange={(koiId) => navigation.navigate('ListingForm', { koiId })}
    />
  );
}

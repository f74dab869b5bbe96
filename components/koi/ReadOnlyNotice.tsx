import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { KoiAccess } from '@/hooks/useKoi';
import { openUpgradeSheet } from '@/lib/store/upgrade';

export function ReadOnlyNotice({ access }: { access: KoiAccess }) {
  const { t } = useTranslation('koi');
  if (access === 'editable') return null;
  const text = {
    title: t(`readOnly.${access}.title`),
    message: t(`readOnly.${access}.message`),
  };
  if (access === 'transferred')
    return <Notice icon="swap-horizontal" hue="slate" {...text} />;
  return (
    <Notice icon="lock-outline" {...text}>
      <Button
        isCompact

        label={t('readOnly.upgrade')}
        onPress={() => openUpgradeSheet('readOnly')}
      />
    </Notice>
  );
}

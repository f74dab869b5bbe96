import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { PairingAnalysis } from '@/lib/api/services/pairings';
import { useFormatter } from '@/hooks/useFormatter';
import { STATUS_ICONS } from '@/lib/theme/icons';

const LEVEL_STYLES = {
  good: { icon: STATUS_ICONS.green, hue: 'green' },
  info: { icon: 'information-outline', hue: 'slate' },
  warning: { icon: STATUS_ICONS.amber, hue: 'amber' },
  danger: { icon: STATUS_ICONS.red, hue: 'red' },
} as const;
const PREFERRED_LENGTH_CM = 50;

function useNoteTexts(analysis: PairingAnalysis) {
  const { t } = useTranslation('breeding');
  const { formatQuantity } = useFormatter();
  const length = formatQuantity('length', PREFERRED_LENGTH_CM);
  return analysis.notes.map(({ code, level, parent }) => ({
    key: `${code}:${parent}`,
    code,
    title: t(`notes.${code}.title`, {
      name: parent ? analysis[parent].name : '',
    }),
    message: t(`notes.${code}.message`, { length }),
    ...LEVEL_STYLES[level],
  }));
}

/** The inbreeding coefficient, then every note with its explanation. */
export function PairingNotes({ analysis }: { analysis: PairingAnalysis }) {
  const { t } = useTranslation('breeding');
  const { formatNumber } = useFormatter();
  const value = formatNumber(analysis.inbreedingCoefficient * 100, {
    maxDigits: 2,
  });
  return (
    <ListCard>
      <ListRow
        icon="family-tree"
        hue="purple"
        title={t('result.coefficient')}
        subtitle={t('result.coefficientHint')}
        trailing={<Text variant="heading">{t('percent', { value })}</Text>}
      />
      {useNoteTexts(analysis).map(({ key, icon, hue, title, message }) => (
        <ListRow
          key={key}
          icon={icon}
          hue={hue}
          title={title}
          subtitle={message}
        />
      ))}
    </ListCard>
  );
}

/** The notes' titles alone. */
export function PairingNoteSummary({
  analysis,
}: {
  analysis: PairingAnalysis;
}) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {useNoteTexts(analysis).map(({ key, icon, hue, title }) => (
        <View key={key} className="shrink flex-row items-center gap-1">
          <Icon name={icon} size={16} color={hue} />
          <Text variant="small" color={hue} className="shrink">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Repeats the advice against a close relative where it is seen first. */
export function RelationWarning({ analysis }: { analysis: PairingAnalysis }) {
  const note = useNoteTexts(analysis).find(
    ({ code }) => code === 'closelyRelated' || code === 'tooCloselyRelated'
  );
  return (
    note && (
      <Notice
        icon={note.icon}
        hue={note.hue}
        title={note.title}
        message={note.message}
      />
    )
  );
}

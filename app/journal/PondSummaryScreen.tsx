import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePondSummary } from '@/hooks/usePondSummary';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/lib/navigation/routes';
import { getServices } from '@/lib/services/registry';
import type { Pond } from '@/lib/sync/recordTypes';

export function PondSummaryScreen({ route }: ScreenProps<'PondSummary'>) {
  const { t } = useTranslation('summary');
  const pond = useRecord('pond', route.params.pondId);
  return pond ? (
    <PondSummary pond={pond} />
  ) : (
    <MissingRecordScreen title={t('title')} />
  );
}

function PondSummary({ pond }: { pond: Pond }) {
  const { t } = useTranslation('summary');
  const summary = usePondSummary(pond);

  return (
    <Screen
      overline={pond.name}
      title={t('title')}
      footer={
        <Button
          label={t('share')}
          icon="share-variant-outline"
          className="flex-1"
          onPress={() => getServices().shareText(summary.text)}
        />
      }
    >
      <ScreenScroll>
        <Notice message={t('intro')} />
        {summary.sections.map(({ title, lines }) => (
          <Section key={title} title={title}>
            <ListCard>
              {lines.map(({ label, text }, index) => (
                <View
                  key={index}
                  accessible
                  className="flex-row flex-wrap items-baseline justify-between gap-x-4 px-3 py-2.5"
                >
                  {label !== null && (
                    <Text variant="strong" className="shrink">
                      {label}
                    </Text>
                  )}
                  <Text
                    variant="small"
                    color="textSecondary"
                    className="shrink"
                  >
                    {text}
                  </Text>
                </View>
              ))}
            </ListCard>
          </Section>
        ))}
      </ScreenScroll>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord, useRecordsBy } from '@/hooks/useRecords';
import { useVarietyName } from '@/hooks/useVarietyName';
import { joinParts } from '@/lib/format/text';
import { getPondStays, type PondStay } from '@/lib/rules/pondStays';
import { getVariety } from '@/lib/rules/varieties';
import type { Koi } from '@/lib/sync/recordTypes';

const MAX_STAY_COUNT = 5;

export function KoiFacts({ koi }: { koi: Koi }) {
  const { t } = useTranslation('koi');
  const formatter = useFormatter();
  const varietyName = useVarietyName()(koi.variety);
  const { id, name, japaneseName, showClass } = getVariety(koi.variety);
  const events = useRecordsBy('historyEvent', 'koiId', koi.id);
  const stays =
    koi.status === 'transferred'
      ? []
      : getPondStays(koi, events).slice(-MAX_STAY_COUNT).reverse();
  const varietyDetails = [
    varietyName === japaneseName ? name : japaneseName,
    t('facts.showClass', { name: t(`showClasses.${showClass}`) }),
  ];

  return (
    <Section title={t('facts.title')}>
      <ListCard>
        <ListRow
          icon="fish"
          title={joinParts([
            varietyName,
            ...koi.traits.map((trait) => t(`traits.${trait}`)),
          ])}
          subtitle={
            id === 'other' ? t('fields.variety') : joinParts(varietyDetails)
          }
        />
        {koi.breeder ? (
          <ListRow
            icon="home-outline"
            hue="orange"
            title={koi.breeder}
            subtitle={t('fields.breeder')}
          />
        ) : null}
        {koi.acquiredOn ? (
          <ListRow
            icon="calendar-heart"
            hue="pink"
            title={formatter.formatDate(koi.acquiredOn, 'dayWithYear')}
            subtitle={t('fields.acquiredOn')}
          />
        ) : null}
        {koi.diedOn ? (
          <ListRow
            icon="flower-outline"
            hue="slate"
            title={formatter.formatDate(koi.diedOn, 'dayWithYear')}
            subtitle={t('history.kinds.death')}
          />
        ) : null}
        {stays.map((stay, index) => (
          <PondStayRow key={index} stay={stay} />
        ))}
      </ListCard>
    </Section>
  );
}

function PondStayRow({
  stay: { pondId, startedOn, endedOn },
}: {
  stay: PondStay;
}) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const pond = useRecord('pond', pondId);
  const start = startedOn && formatter.formatDate(startedOn);
  const end = endedOn && formatter.formatDate(endedOn);

  function describePeriod(): string {
    if (end)
      return start
        ? t('facts.livedBetween', { start, end })
        : t('facts.livedUntil', { end });
    return start ? t('facts.livesSince', { start }) : t('move.current');
  }

  return (
    <ListRow
      icon="waves"
      hue={end ? 'slate' : 'cyan'}
      title={pond?.name ?? t('fields.pond')}
      subtitle={describePeriod()}
      onPress={() => navigation.navigate('PondOverview', { pondId })}
    />
  );
}

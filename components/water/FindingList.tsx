import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RetestOffer } from '@/components/reminders/RetestOffer';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useWaterAssessment } from '@/hooks/useWaterAssessment';
import type { WaterReadings } from '@/lib/rules/waterStatus';
import type { WaterTest } from '@/lib/sync/recordTypes';
import { FindingCard } from './FindingCard';

/** What `test` means for its pond, and what to do about it. */
export function FindingList({ test }: { test: WaterTest }) {
  const { t } = useTranslation('findings');
  const navigation = useNavigation();
  const assessment = useWaterAssessment(test);
  if (!assessment) return null;
  const { findings, readings, validity } = assessment;
  const needsAction = validity === 'current' && findings[0]?.severity === 'red';

  return (
    <Section title={t('title')}>
      {findings.length === 0 &&
        (validity === 'current' ? (
          <AllGoodNotice readings={readings} />
        ) : (
          <Notice icon="history" message={t('allGood.past')} />
        ))}
      {findings.length > 0 && validity !== 'current' && (
        <Notice icon="history" message={t(validity)} />
      )}
      {findings.map((finding) => (
        <FindingCard
          key={finding.type}
          finding={finding}
          assessment={assessment}
          test={test}
        />
      ))}
      {needsAction && (
        <>
          <RetestOffer pondId={test.pondId} />
          <Notice hue="red" icon="stethoscope" message={t('callVet')}>
            <Button
              label={t('findVet')}
              icon="map-marker-radius-outline"
              variant="outline"
              isCompact
              onPress={() => navigation.navigate('VetFinder')}
            />
          </Notice>
        </>
      )}
    </Section>
  );
}

function AllGoodNotice({ readings }: { readings: WaterReadings }) {
  const { t } = useTranslation('findings');
  const isComplete =
    readings.pH && readings.ammoniaMgL && readings.nitriteMgL && readings.khDh;
  return (
    <Notice
      hue="green"
      icon="check-circle"
      title={t(isComplete ? 'allGood.title' : 'allGood.partialTitle')}
      message={t(isComplete ? 'allGood.message' : 'allGood.partialMessage')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoidingScreen } from '@/components/ui/KeyboardAvoidingScreen';
import { ScreenFooter } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import {
  usePhotoMeasure,
  type MeasuredPhoto,
  type ReferenceLength,
} from '@/hooks/usePhotoMeasure';
import { convertFromMetric, getUnit } from '@/lib/format/units';
import {
  getLineName,
  LINE_HANDLES,
  type LineName,
} from '@/lib/rules/photoMarks';
import { showToast } from '@/lib/store/toast';
import type { Koi } from '@/lib/sync/recordTypes';
import { MeasureCanvas } from './MeasureCanvas';
import { MeasureHint } from './MeasureHint';
import { MeasurementOptions } from './MeasurementOptions';
import { NudgeControls } from './NudgeControls';
import { ReferenceFields } from './ReferenceFields';

interface MeasureEditorProps {
  koi: Koi;
  photo: MeasuredPhoto;
  reference: ReferenceLength;
  onChangePhoto(): void;
}

export function MeasureEditor({
  koi,
  photo,
  reference,
  onChangePhoto,
}: MeasureEditorProps) {
  const { t } = useTranslation(['measure', 'common']);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const measure = usePhotoMeasure(koi.id, photo, reference.refCm);
  const { marks, dispatch, result } = measure;
  const allowLeaving = useDiscardGuard(
    marks.isMoved.reference || marks.isMoved.fish
  );
  const line = getLineName(marks.selectedHandle);
  useAndroidBack(line === 'fish' ? () => selectLine('reference') : undefined);

  function selectLine(nextLine: LineName) {
    Keyboard.dismiss();
    dispatch({ type: 'select', handle: LINE_HANDLES[nextLine][0] });
  }

  async function saveAndLeave() {
    if (result.problem) return;
    await measure.saveMeasurement(result.lengthCm);
    showToast(
      t('saved', {
        name: koi.name,
        length: formatter.formatQuantity('length', result.lengthCm),
      })
    );
    allowLeaving();
    navigation.goBack();
  }

  return (
    <KeyboardAvoidingScreen
      leading="close"
      overline={koi.name}
      title={t('shortTitle')}
      actions={
        <IconButton
          icon="camera-retake-outline"
          label={t('changePhoto')}
          onPress={onChangePhoto}
        />
      }
      headerContent={
        <SegmentedControl<LineName>
          variant="header"
          label={t('step')}
          options={[
            {
              value: 'reference',
              label: t('steps.reference'),
              icon: 'numeric-1-circle',
            },
            {
              value: 'fish',
              label: t('steps.fish'),
              icon: 'numeric-2-circle',
            },
          ]}
          value={line}
          onChange={selectLine}
        />
      }
    >
      <MeasureCanvas
        source={photo.source}
        marks={marks}
        dispatch={dispatch}
        hint={<MeasureHint marks={marks} result={result} />}
      />
      <FontScaleLimit max={1.2}>
        <View className="gap-2 bg-surface px-4 py-2">
          <NudgeControls
            selectedHandle={marks.selectedHandle}
            dispatch={dispatch}
          />
          {line === 'reference' ? (
            <ReferenceFields reference={reference} />
          ) : (
            <MeasurementOptions
              measure={measure}
              isNewPhoto={photo.pickedUri !== undefined}
            />
          )}
        </View>
      </FontScaleLimit>
      <ScreenFooter>
        <LengthReadout lengthCm={result.problem ? null : result.lengthCm} />
        {line === 'reference' ? (
          <Button
            label={t('next')}
            icon="arrow-right"
            className="flex-1"
            onPress={() => selectLine('fish')}
          />
        ) : (
          <Button
            label={t('common:actions.save')}
            icon="check"
            className="flex-1"
            isDisabled={result.problem !== undefined}
            onPress={saveAndLeave}
          />
        )}
      </ScreenFooter>
    </KeyboardAvoidingScreen>
  );
}

function LengthReadout({ lengthCm }: { lengthCm: number | null }) {
  const { t } = useTranslation('measure');
  const formatter = useFormatter();
  const unit = getUnit('length', formatter.preferences);
  const value =
    lengthCm === null
      ? '–'
      : formatter.formatNumber(convertFromMetric(lengthCm, unit), {
          minDigits: 1,
        });
  return (
    <View accessible aria-live="polite" className="flex-1">
      <Text variant="caption" color="textSecondary">
        {t('fishLength')}
      </Text>
      <Text
        variant="display"
        color={lengthCm === null ? 'textSecondary' : 'text'}
      >
        {value}
        <Text color="textSecondary"> {unit.symbol}</Text>
      </Text>
    </View>
  );
}

import type { ImageSource } from 'expo-image';
import { useReducer, useState } from 'react';
import { formatIsoDay } from '@/lib/format/dates';
import { createNumberSchema } from '@/lib/forms/schemas';
import {
  createMarks,
  evaluateMarks,
  reduceMarks,
} from '@/lib/rules/photoMarks';
import {
  REFERENCE_PRESETS_CM,
  REFERENCE_RANGE_CM,
  type ReferencePreset,
  type Size,
} from '@/lib/rules/photoMeasure';
import {
  buildCreate,
  buildUpdate,
  createRecordId,
  preparePhoto,
  saveWrites,
} from '@/lib/sync/writes';
import { useFormatter } from './useFormatter';

export interface MeasuredPhoto {
  source: ImageSource;
  size: Size;
  takenAt: Date;
  /** The temporary file of a photo that is not yet among the koi's own. */
  pickedUri?: string;
}

export type ReferenceLength = ReturnType<typeof useReferenceLength>;
export type PhotoMeasure = ReturnType<typeof usePhotoMeasure>;

/** A preset keeps its exact length, although its field shows it rounded. */
export function useReferenceLength() {
  const formatter = useFormatter();
  const [preset, setPreset] = useState<ReferencePreset | null>(null);
  const [typedText, setTypedText] = useState('');
  const typed = createNumberSchema(formatter, {
    quantity: 'length',
    range: REFERENCE_RANGE_CM,
  }).safeParse(typedText);
  const refCm = preset ? REFERENCE_PRESETS_CM[preset] : (typed.data ?? null);

  return {
    preset,
    setPreset,
    refCm,
    text: preset ? formatter.formatInput('length', refCm) : typedText,
    error: preset || !typedText ? undefined : typed.error?.issues[0]?.message,
    setText(text: string) {
      setPreset(null);
      setTypedText(text);
    },
  };
}

export function usePhotoMeasure(
  koiId: string,
  photo: MeasuredPhoto,
  refCm: number | null
) {
  const [marks, dispatch] = useReducer(reduceMarks, photo.size, createMarks);
  const [date, setDate] = useState(photo.takenAt);
  const [keepsPhoto, setKeepsPhoto] = useState(true);

  async function saveMeasurement(lengthCm: number): Promise<void> {
    const measurement = {
      koiId,
      date: formatIsoDay(date),
      lengthCm,
      method: 'photo',
    } as const;
    const writes = [buildCreate('measurement', createRecordId(), measurement)];
    if (photo.pickedUri && keepsPhoto) {
      const prepared = await preparePhoto(photo.pickedUri, { koiId });
      const takenAt = date.toISOString();
      writes.push(
        ...prepared.writes,
        buildUpdate('photo', prepared.photoId, { takenAt })
      );
    }
    await saveWrites(writes);
  }

  return {
    marks,
    dispatch,
    result: evaluateMarks(marks, refCm),
    date,
    setDate,
    keepsPhoto,
    setKeepsPhoto,
    saveMeasurement,
  };
}

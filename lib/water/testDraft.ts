/** A half-typed water test, kept per pond so that it survives the app being closed. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createFormatter,
  type Formatter,
  type Preferences,
} from '@/lib/format/formatter';
import { i18n } from '@/lib/i18n';
import { getAccountStorageKey } from '@/lib/session/account';
import { mapParameters, PARAMETER_STYLES } from './parameters';
import type { WaterTestInput } from './testForm';

export interface WaterTestDraft {
  testId: string;
  input: WaterTestInput;
}

interface StoredDraft extends WaterTestDraft {
  preferences: Preferences;
  savedAt: string;
}

const getDraftKey = (pondId: string) =>
  getAccountStorageKey(`waterTestDraft:v1:${pondId}`);

export function saveDraft(
  pondId: string,
  draft: WaterTestDraft,
  { preferences }: Formatter
): Promise<void> {
  const storedDraft: StoredDraft = {
    ...draft,
    preferences,
    savedAt: new Date().toISOString(),
  };
  return AsyncStorage.setItem(getDraftKey(pondId), JSON.stringify(storedDraft));
}

export function removeDraft(pondId: string): Promise<void> {
  return AsyncStorage.removeItem(getDraftKey(pondId));
}

/** The draft keeps the time at which it was typed, and follows a change of units since then. */
export async function readDraft(
  pondId: string,
  formatter: Formatter
): Promise<WaterTestDraft | null> {
  const json = await AsyncStorage.getItem(getDraftKey(pondId));
  if (!json) return null;
  const { testId, input, preferences, savedAt } = JSON.parse(
    json
  ) as StoredDraft;
  const draftFormatter = createFormatter(preferences, i18n.t);
  const texts = mapParameters((parameter) => {
    const { quantity } = PARAMETER_STYLES[parameter];
    const isSameUnit =
      draftFormatter.getUnitSymbol(quantity) ===
      formatter.getUnitSymbol(quantity);
    return isSameUnit
      ? input[parameter]
      : formatter.formatInput(
          quantity,
          draftFormatter.parseQuantity(quantity, input[parameter])
        );
  });
  return {
    testId,
    input: { ...input, ...texts, takenAt: input.takenAt ?? savedAt },
  };
}

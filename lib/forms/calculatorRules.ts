import { INPUT_RANGES } from '@/lib/generated/inputRanges';
import type { NumberRule } from './schemas';

/** The input rules of the calculators' fields. */
export const CALCULATOR_RULES = {
  volumeL: { quantity: 'volume', range: INPUT_RANGES.volumeL },
  tempC: { quantity: 'temperature', range: INPUT_RANGES.tempC },
  pH: { quantity: 'pH', range: INPUT_RANGES.pH },
  ammoniaMgL: { quantity: 'concentration', range: INPUT_RANGES.ammoniaMgL },
  nitriteMgL: { quantity: 'concentration', range: INPUT_RANGES.nitriteMgL },
  nitrateMgL: { quantity: 'concentration', range: INPUT_RANGES.nitrateMgL },
  khDh: { quantity: 'hardness', range: INPUT_RANGES.khDh },
  targetKhDh: { quantity: 'hardness', range: { min: 1, max: 12 } },
  salt: { quantity: 'percent', range: { min: 0, max: 10 } },
  changePct: { quantity: 'percent', range: { min: 1, max: 100 } },
  /** In metres or feet. */
  pondSide: { quantity: 'decimal', range: { min: 0.1, max: 300 } },
  pondDepth: { quantity: 'decimal', range: { min: 0.1, max: 20 } },
} satisfies Record<string, NumberRule>;

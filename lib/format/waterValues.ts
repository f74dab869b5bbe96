import type { WaterParameter } from '@/lib/rules/waterStatus';
import type { Quantity } from './units';

export const WATER_QUANTITIES: Record<WaterParameter, Quantity> = {
  tempC: 'temperature',
  pH: 'pH',
  ammoniaMgL: 'concentration',
  nitriteMgL: 'concentration',
  nitrateMgL: 'concentration',
  khDh: 'hardness',
  ghDh: 'hardness',
};

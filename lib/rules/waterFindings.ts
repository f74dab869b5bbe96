import { findFreeAmmonia } from './ammonia';
import {
  getFeedingStep,
  getRaiseKhSteps,
  getSaltStep,
  getWaterChangeStep,
  type DoseContext,
  type FindingStep,
} from './findingSteps';
import { getRiskFlags, RISK_FLAGS, type RiskFlag } from './riskFlags';
import type { Stocking } from './stocking';
import {
  classifyWaterValue,
  getReadingValues,
  getRecentReadings,
  getWaterLevel,
  type DatedWaterValues,
  type WaterLevel,
  type WaterParameter,
  type WaterReading,
  type WaterReadings,
} from './waterStatus';

/** The order among findings of equal severity. */
export const FINDING_TYPES = [
  ...RISK_FLAGS,
  'ammoniaHigh',
  'nitriteHigh',
  'phLow',
  'phHigh',
  'khLow',
  'tempHigh',
  'tempFreezing',
  'nitrateHigh',
  'ghLow',
  'tempCold',
] as const;

export type FindingType = (typeof FINDING_TYPES)[number];

export interface WaterFinding {
  type: FindingType;
  /** Red for a red value, and for a high-risk flag whatever the value's colour. */
  severity: 'amber' | 'red';
  parameter: WaterParameter;
  /** It comes from an earlier test if the parameter was left blank. */
  reading: WaterReading;
}

export interface FindingWithSteps extends WaterFinding {
  /** Omits the steps that an earlier finding already lists. */
  steps: FindingStep[];
}

export interface WaterAssessment {
  readings: WaterReadings;
  freeAmmoniaMgL: number | null;
  findings: FindingWithSteps[];
}

interface FindingRule {
  parameter: WaterParameter;
  /** A raised flag replaces the finding for the parameter's level. */
  flags: RiskFlag[];
  types: Partial<Record<WaterLevel, FindingType>>;
}

const FINDING_RULES: FindingRule[] = [
  {
    parameter: 'ammoniaMgL',
    flags: ['freeAmmoniaHigh'],
    types: { high: 'ammoniaHigh', tooHigh: 'ammoniaHigh' },
  },
  {
    parameter: 'nitriteMgL',
    flags: ['nitriteTooHigh', 'nitriteWarm'],
    types: { high: 'nitriteHigh' },
  },
  {
    parameter: 'khDh',
    flags: ['phFalling', 'khTooLow'],
    types: { low: 'khLow' },
  },
  {
    parameter: 'pH',
    flags: [],
    types: { low: 'phLow', tooLow: 'phLow', high: 'phHigh', tooHigh: 'phHigh' },
  },
  {
    parameter: 'tempC',
    flags: [],
    types: {
      cold: 'tempCold',
      tooLow: 'tempFreezing',
      high: 'tempHigh',
      tooHigh: 'tempHigh',
    },
  },
  {
    parameter: 'nitrateMgL',
    flags: [],
    types: { high: 'nitrateHigh', tooHigh: 'nitrateHigh' },
  },
  { parameter: 'ghDh', flags: [], types: { low: 'ghLow' } },
];

function compareUrgency(first: WaterFinding, second: WaterFinding): number {
  if (first.severity !== second.severity)
    return first.severity === 'red' ? -1 : 1;
  return FINDING_TYPES.indexOf(first.type) - FINDING_TYPES.indexOf(second.type);
}

/** Returns at most one finding per parameter, most urgent first, so flags lead. */
export function listWaterFindings(readings: WaterReadings): WaterFinding[] {
  const raisedFlags = getRiskFlags(readings);
  return FINDING_RULES.flatMap(
    ({ parameter, flags, types }): WaterFinding[] => {
      const reading = readings[parameter];
      if (!reading) return [];
      const flag = flags.find((candidate) => raisedFlags.includes(candidate));
      const type = flag ?? types[getWaterLevel(parameter, reading.value)];
      if (!type) return [];
      const isRed =
        flag || classifyWaterValue(parameter, reading.value) === 'red';
      return [{ type, severity: isRed ? 'red' : 'amber', parameter, reading }];
    }
  ).sort(compareUrgency);
}

interface StepContext extends DoseContext {
  stocking: Stocking | null;
}

function listSteps(
  { type, severity }: WaterFinding,
  readings: WaterReadings,
  context: StepContext
): FindingStep[] {
  const { volumeL, stocking } = context;
  const isRed = severity === 'red';
  const aerate: FindingStep = { type: 'aerate' };
  const changeWater = getWaterChangeStep(readings, volumeL);
  const limitFeeding = getFeedingStep(readings, 'halveFeeding');
  const reduceStock: FindingStep[] =
    stocking && stocking.level !== 'normal' ? [{ type: 'reduceStock' }] : [];

  switch (type) {
    case 'freeAmmoniaHigh':
    case 'ammoniaHigh':
      return [
        ...(readings.pH && readings.tempC
          ? []
          : [{ type: 'measurePhAndTemp' } as const]),
        limitFeeding,
        ...(isRed ? [aerate, { type: 'bindAmmonia' } as const] : []),
        changeWater,
        { type: 'checkFilter' },
        ...reduceStock,
      ];
    case 'nitriteTooHigh':
    case 'nitriteWarm':
    case 'nitriteHigh':
      return [
        limitFeeding,
        aerate,
        changeWater,
        ...(isRed ? [getSaltStep(volumeL)] : []),
        { type: 'checkFilter' },
        ...reduceStock,
      ];
    case 'phFalling':
    case 'khTooLow':
    case 'khLow':
      return getRaiseKhSteps(readings, context);
    case 'phLow':
      return [...getRaiseKhSteps(readings, context), aerate, changeWater];
    case 'phHigh':
      return [
        { type: 'noAcid' },
        { type: 'comparePhMorningEvening' },
        ...(isRed ? [changeWater] : []),
      ];
    case 'tempHigh':
      return [aerate, { type: 'shade' }, ...(isRed ? [limitFeeding] : [])];
    case 'tempFreezing':
      return [
        { type: 'keepIceHole' },
        limitFeeding,
        { type: 'leaveUndisturbed' },
      ];
    case 'tempCold':
      return [
        getFeedingStep(readings, 'feedWheatgerm'),
        { type: 'leaveUndisturbed' },
      ];
    case 'nitrateHigh':
      return [changeWater, { type: 'removeSludge' }, ...reduceStock];
    case 'ghLow':
      return [{ type: 'addMinerals' }];
  }
}

/** Findings that change slowly, so the weekly test is soon enough. */
const SLOW_FINDING_TYPES: FindingType[] = ['tempCold', 'ghLow', 'nitrateHigh'];

function listRetestSteps({ type, severity }: WaterFinding): FindingStep[] {
  if (severity === 'red') return [{ type: 'retestTomorrow' }];
  return SLOW_FINDING_TYPES.includes(type) ? [] : [{ type: 'retestSoon' }];
}

/**
 * Assesses `test` as of its own time. `earlierTests` is sorted newest first and
 * supplies the blank values. Each step is listed once, so amounts never add up.
 */
export function assessWaterTest({
  test,
  earlierTests,
  ...context
}: StepContext & {
  test: DatedWaterValues;
  earlierTests: readonly DatedWaterValues[];
}): WaterAssessment {
  const readings = getRecentReadings(
    [test, ...earlierTests],
    new Date(test.takenAt)
  );
  const listedTypes = new Set<FindingStep['type']>();
  const findings = listWaterFindings(readings).map((finding, index) => {
    const steps: FindingStep[] = [];
    for (const step of [
      ...listSteps(finding, readings, context),
      ...(index === 0 ? listRetestSteps(finding) : []),
    ]) {
      if (!listedTypes.has(step.type)) steps.push(step);
      listedTypes.add(step.type);
    }
    return { ...finding, steps };
  });
  const freeAmmoniaMgL = findFreeAmmonia(getReadingValues(readings));
  return { readings, freeAmmoniaMgL, findings };
}

import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/StatusPill';
import {
  classifyWaterValue,
  getWaterLevel,
  type WaterParameter,
} from '@/lib/rules/waterStatus';

interface LevelLabelProps {
  parameter: WaterParameter;
  value: number;
  variant?: 'plain' | 'filled';
  /** Says "Cold" in place of "Cold, normal in winter". */
  isShort?: boolean;
}

/** The icon, word and colour of one value. */
export function LevelLabel({
  parameter,
  value,
  variant = 'plain',
  isShort,
}: LevelLabelProps) {
  const { t } = useTranslation('water');
  const level = getWaterLevel(parameter, value);
  const label =
    level === 'cold' && isShort ? t('levels.coldShort') : t(`levels.${level}`);
  return (
    <StatusPill
      variant={variant}
      status={classifyWaterValue(parameter, value)}
      label={label}
    />
  );
}

import type { Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useIsNarrow } from '@/hooks/useTextSpace';
import {
  getLineName,
  LINE_HANDLES,
  type HandleName,
  type MarksAction,
} from '@/lib/rules/photoMarks';

const DIRECTIONS = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};
const LONG_PRESS_STEP_PX = 25;

interface NudgeControlsProps {
  selectedHandle: HandleName;
  dispatch: Dispatch<MarksAction>;
}

/** Moves a handle without dragging: one image pixel for a tap, and more for a long press. */
export function NudgeControls({
  selectedHandle,
  dispatch,
}: NudgeControlsProps) {
  const { t } = useTranslation('measure');
  const isNarrow = useIsNarrow();
  const [start, end] = LINE_HANDLES[getLineName(selectedHandle)];
  const otherHandle = selectedHandle === start ? end : start;
  const name = t(`handles.${selectedHandle}`);

  return (
    <View className="flex-row items-center gap-1.5">
      <Button
        variant="outline"
        isCompact
        icon={isNarrow ? undefined : 'swap-horizontal'}
        label={name}
        accessibilityLabel={t('nudge.select', {
          name: t(`handles.${otherHandle}`),
        })}
        onPress={() => dispatch({ type: 'select', handle: otherHandle })}
        className="flex-1"
      />
      {(Object.keys(DIRECTIONS) as (keyof typeof DIRECTIONS)[]).map(
        (direction) => {
          const { x, y } = DIRECTIONS[direction];
          const nudgeBy = (step: number) =>
            dispatch({ type: 'nudge', offset: { x: x * step, y: y * step } });
          return (
            <Pressable
              key={direction}
              role="button"
              aria-label={t(`nudge.${direction}`, { name })}
              accessibilityHint={t('nudge.hint')}
              onPress={() => nudgeBy(1)}
              onLongPress={() => nudgeBy(LONG_PRESS_STEP_PX)}
              className="h-11 w-11 items-center justify-center rounded-control bg-primaryTint active:opacity-60"
            >
              <Icon name={`arrow-${direction}`} color="primary" />
            </Pressable>
          );
        }
      )}
    </View>
  );
}

import { Switch } from '@/components/ui/Switch';
import { usePressHandler } from '@/hooks/usePressHandler';

interface RemoteSwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): Promise<unknown>;
}

/** A switch that is dimmed while its request runs, and shows a refusal as a toast. */
export function RemoteSwitch({ label, isOn, onChange }: RemoteSwitchProps) {
  const { handlePress, isPending } = usePressHandler(() => onChange(!isOn));
  return (
    <Switch
      label={label}
      isOn={isOn}
      isDisabled={isPending}
      onChange={handlePress}
    />
  );
}

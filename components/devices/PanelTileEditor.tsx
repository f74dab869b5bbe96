import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useDeviceNames } from '@/hooks/useDeviceNames';
import { useRecords } from '@/hooks/useRecords';
import { useIsNarrow } from '@/hooks/useTextSpace';
import { selectDeviceContexts } from '@/lib/devices/equipment';
import { CHANNEL_STYLES } from '@/lib/devices/styles';
import type { DeviceContext } from '@/lib/devices/types';

interface PanelTileEditorProps {
  contexts: readonly DeviceContext[];
  /** The ids of the chosen devices, in tile order. */
  value: readonly string[];
  error?: string;
  onChange(deviceIds: string[]): void;
}

export function PanelTileEditor({
  contexts,
  value,
  error,
  onChange,
}: PanelTileEditorProps) {
  const { t } = useTranslation('devices');
  const ponds = useRecords('pond');
  const { getDeviceName } = useDeviceNames();
  const isNarrow = useIsNarrow();
  const chosen = selectDeviceContexts(contexts, value);
  const available = contexts.filter(({ device }) => !value.includes(device.id));

  const describeRow = ({ device, equipment }: DeviceContext) => ({
    title: getDeviceName(device),
    subtitle: ponds.find(({ id }) => id === equipment.pondId)?.name,
  });
  const omitDevice = (deviceId: string) =>
    value.filter((id) => id !== deviceId);

  function moveTile(deviceId: string, index: number) {
    const others = omitDevice(deviceId);
    onChange([...others.slice(0, index), deviceId, ...others.slice(index)]);
  }

  function renderChosenRow(context: DeviceContext, index: number) {
    const { id } = context.device;
    const row = describeRow(context);
    const name = row.title;
    const buttons = (
      <View className="-mr-2 flex-row">
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={t('panels.moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => moveTile(id, index - 1)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={t('panels.moveDown', { name })}
          isDisabled={index === chosen.length - 1}
          onPress={() => moveTile(id, index + 1)}
        />
        <IconButton
          variant="plain"
          icon="close"
          label={t('panels.removeTile', { name })}
          onPress={() => onChange(omitDevice(id))}
        />
      </View>
    );
    const iconProps = isNarrow ? {} : CHANNEL_STYLES[context.device.channel];
    return <ListRow key={id} {...row} {...iconProps} trailing={buttons} />;
  }

  return (
    <>
      {chosen.length > 0 && (
        <Section title={t('panels.tiles')}>
          <ListCard>{chosen.map(renderChosenRow)}</ListCard>
        </Section>
      )}
      {error && <FieldError message={error} />}
      {available.length > 0 && (
        <Section title={t('panels.available')}>
          <ListCard>
            {available.map((context) => (
              <ListRow
                key={context.device.id}
                {...describeRow(context)}
                {...CHANNEL_STYLES[context.device.channel]}
                trailing={
                  <Icon name="plus-circle-outline" size={24} color="link" />
                }
                onPress={() => onChange([...value, context.device.id])}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EquipmentNotices } from '@/components/devices/EquipmentNotices';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Section } from '@/components/ui/Section';
import { SkeletonForm } from '@/components/ui/Skeleton';
import { useDeviceNames } from '@/hooks/useDeviceNames';
import { useDeviceStatus } from '@/hooks/useDeviceStatus';
import { useEquipment } from '@/hooks/useEquipment';
import { useGatewayActions } from '@/hooks/useGateways';
import { useRecord } from '@/hooks/useRecords';
import { useSaveAndClose } from '@/hooks/useSaveAndClose';
import {
  findGatewayContext,
  listDeviceContexts,
  listUnusedChannels,
} from '@/lib/devices/equipment';
import { createControllerSchema } from '@/lib/devices/forms';
import { CHANNEL_STYLES } from '@/lib/devices/styles';
import type { DeviceContext, GatewayContext } from '@/lib/devices/types';
import { createResolver } from '@/lib/forms/resolver';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ControllerScreen({ route }: ScreenProps<'Controller'>) {
  const { t } = useTranslation('devices');
  const query = useEquipment((ponds) =>
    findGatewayContext(ponds, route.params.gatewayId)
  );
  return (
    <QueryScreen
      skeleton={<SkeletonForm />}
      query={query}
      title={t('controller.name')}
    >
      {(context) => <ControllerForm {...context} />}
    </QueryScreen>
  );
}

function ControllerForm({ gateway, equipment }: GatewayContext) {
  const { t } = useTranslation(['devices', 'common']);
  const pond = useRecord('pond', equipment.pondId);
  const name = useDeviceNames().getGatewayName(gateway, equipment);
  const { renameGateway, addChannel, removeGateway } = useGatewayActions(
    gateway.id
  );
  const form = useForm({
    resolver: createResolver(createControllerSchema()),
    defaultValues: { name: gateway.name ?? '' },
  });
  const { submitForm } = useSaveAndClose(form, (values) =>
    renameGateway(values.name)
  );
  const contexts = listDeviceContexts([equipment]).filter(
    (context) => context.gateway.id === gateway.id
  );
  const unusedChannels = listUnusedChannels({ gateway, equipment });

  return (
    <FormScreen
      overline={pond?.name}
      title={name}
      submit={{ onPress: submitForm }}
    >
      <EquipmentNotices equipment={equipment} gateways={[gateway]} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('settings.name')}
        placeholder={t('controller.name')}
      />
      {contexts.length > 0 && (
        <Section title={t('controller.outputs')}>
          <ListCard>
            {contexts.map((context) => (
              <OutputRow key={context.device.id} context={context} />
            ))}
          </ListCard>
        </Section>
      )}
      {unusedChannels.length > 0 && (
        <Section title={t('controller.unused')}>
          <ListCard>
            {unusedChannels.map((channel) => (
              <ListRow
                key={channel}
                {...CHANNEL_STYLES[channel]}
                title={t(`channels.${channel}`)}
                trailing={
                  <Icon name="plus-circle-outline" size={24} color="link" />
                }
                onPress={() => addChannel(channel)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Button
        variant="destructive"
        icon="link-variant-off"
        label={t('common:actions.remove')}
        onPress={() => removeGateway(name)}
      />
    </FormScreen>
  );
}

function OutputRow({ context }: { context: DeviceContext }) {
  const navigation = useNavigation();
  const { name, text } = useDeviceStatus(context);
  const { id, channel } = context.device;
  return (
    <ListRow
      {...CHANNEL_STYLES[channel]}
      title={name}
      subtitle={text}
      onPress={() => navigation.navigate('Device', { deviceId: id })}
    />
  );
}

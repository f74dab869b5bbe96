import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PanelTileEditor } from '@/components/devices/PanelTileEditor';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { SkeletonForm } from '@/components/ui/Skeleton';
import { useEquipment } from '@/hooks/useEquipment';
import { usePanels, useSavePanel } from '@/hooks/usePanels';
import { useSaveAndClose } from '@/hooks/useSaveAndClose';
import {
  listDeviceContexts,
  selectDeviceContexts,
} from '@/lib/devices/equipment';
import { createPanelSchema } from '@/lib/devices/forms';
import type { DeviceContext, Panel } from '@/lib/devices/types';
import { createResolver } from '@/lib/forms/resolver';
import type { ScreenProps } from '@/lib/navigation/routes';

export function PanelFormScreen({ route }: ScreenProps<'PanelForm'>) {
  const { t } = useTranslation('devices');
  const panelsQuery = usePanels();
  const devicesQuery = useEquipment(listDeviceContexts);
  const title = t('panels.single');
  return (
    <QueryScreen skeleton={<SkeletonForm />} query={panelsQuery} title={title}>
      {(panels) => (
        <QueryScreen
          skeleton={<SkeletonForm />}
          query={devicesQuery}
          title={title}
        >
          {(contexts) => (
            <PanelForm
              panel={panels.find(({ id }) => id === route.params?.panelId)}
              contexts={contexts}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function PanelForm({
  panel,
  contexts,
}: {
  panel?: Panel;
  contexts: DeviceContext[];
}) {
  const { t } = useTranslation('devices');
  const form = useForm({
    resolver: createResolver(createPanelSchema()),
    defaultValues: {
      name: panel?.name ?? '',
      deviceIds: selectDeviceContexts(contexts, panel?.deviceIds ?? []).map(
        ({ device }) => device.id
      ),
    },
  });
  const { submitForm } = useSaveAndClose(form, useSavePanel(panel?.id));

  return (
    <FormScreen
      overline={t('panels.single')}
      title={panel?.name ?? t('panels.add')}
      submit={{ onPress: submitForm }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('settings.name')}
      />
      <Controller
        control={form.control}
        name="deviceIds"
        render={({ field, fieldState }) => (
          <PanelTileEditor
            contexts={contexts}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}

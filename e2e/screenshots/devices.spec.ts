import { expect, getButton, getText } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';
import {
  changeSimulator,
  createControlledPond,
  createPond,
  disconnectController,
  fetchEquipment,
} from '../support/simulator';

const REPORT_TIMEOUT = { timeout: 30_000 };

function goBack(page, t, label = 'back') {
  return getButton(page, t(`common:actions.${label}`)).click();
}

async function openDemoDevices({ t, openPhone, openDemoAccount }) {
  const account = await openDemoAccount();
  const { pondId } = await fetchEquipment(account);
  const page = await openPhone({ account, path: `/ponds/${pondId}/devices` });
  await expect(getText(page, t('devices:live.level'))).toBeVisible(
    REPORT_TIMEOUT
  );
  return page;
}

defineScreenshots('device tiles', async (tools) => {
  const { t, capture } = tools;
  const page = await openDemoDevices(tools);
  const openTile = (channel) =>
    getButton(
      page,
      new RegExp(`^${t(`devices:channels.${channel}`)},`)
    ).click();
  await capture(page, 'devices');
  await page.getByRole('switch', { name: t('devices:channels.pump') }).click();
  await capture(page, 'devices-pause');
  await getButton(page, t('common:actions.cancel')).click();
  await getButton(page, t('devices:feed.now')).click();
  await capture(page, 'devices-feed-now');
  await goBack(page, t, 'close');
  await openTile('heater');
  await capture(page, 'devices-heater');
  await getButton(page, t('devices:schedules.add')).click();
  await capture(page, 'devices-schedule');
  await goBack(page, t, 'close');
  await goBack(page, t);
  await openTile('feeder');
  await capture(page, 'devices-feeder');
  await goBack(page, t);
  await getButton(page, t('devices:topup.title')).click();
  await capture(page, 'devices-topup');
  await getButton(page, t('devices:settings.title')).click();
  await capture(page, 'devices-settings');
});

defineScreenshots('energy, history and panels', async (tools) => {
  const { t, capture } = tools;
  const page = await openDemoDevices(tools);
  await getButton(page, t('devices:tariff.title')).scrollIntoViewIfNeeded();
  await capture(page, 'devices-energy');
  await getButton(page, t('devices:tariff.title')).click();
  await capture(page, 'devices-tariff');
  await goBack(page, t, 'close');
  await getButton(page, t('devices:history.subtitle')).click();
  await expect(getText(page, t('devices:metrics.powerW'))).toBeVisible();
  await capture(page, 'devices-history');
  await goBack(page, t);
  await getButton(page, t('alerts:thresholds.title')).click();
  await capture(page, 'devices-alert-limits');
  await goBack(page, t, 'close');
  await getButton(page, new RegExp(`^${t('devices:controller.name')}`)).click();
  await capture(page, 'devices-controller');
  await goBack(page, t, 'close');
  await getButton(page, t('devices:plug.add')).scrollIntoViewIfNeeded();
  await capture(page, 'devices-links');
  await getButton(page, t('devices:panels.title')).click();
  await expect(getText(page, 'Evening round')).toBeVisible();
  await capture(page, 'devices-panels');
  await getButton(page, t('common:actions.edit')).click();
  await capture(page, 'devices-panel-editor');
});

defineScreenshots(
  'device set-up',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const page = await openPhone({
      account,
      path: `/ponds/${await createPond(account)}/devices`,
      denied: ['camera'],
    });
    await expect(getText(page, t('devices:empty.title'))).toBeVisible();
    await capture(page, 'devices-empty');
    await getButton(page, t('devices:controller.pair')).click();
    await capture(page, 'devices-pair-camera-denied');
    await goBack(page, t, 'close');
    await getButton(page, t('devices:plug.add')).click();
    await getButton(page, t('devices:plug.channel')).click();
    await page
      .getByRole('radio', { name: t('devices:channels.heater') })
      .click();
    await getButton(page, t('devices:settings.hasThermostat')).click();
    await page.getByRole('radio', { name: t('devices:settings.yes') }).click();
    await capture(page, 'devices-plug-form');
    await getButton(page, t('devices:plug.continue')).click();
    await expect(getText(page, t('devices:plug.waiting'))).toBeVisible();
    await capture(page, 'devices-plug-guide');
    await getButton(page, t('common:actions.done')).click();
    await capture(page, 'devices-waiting');
    await getButton(page, t('devices:history.subtitle')).click();
    await expect(getText(page, t('devices:history.emptyTitle'))).toBeVisible();
    await capture(page, 'devices-history-empty');
    await goBack(page, t);
    await getButton(page, t('devices:panels.title')).click();
    await expect(getText(page, t('devices:panels.emptyTitle'))).toBeVisible();
    await capture(page, 'devices-panels-empty');
    await getButton(page, t('devices:panels.add')).click();
    await capture(page, 'devices-panels-locked');
    await page.goto('/alerts');
    await expect(getText(page, t('alerts:emptyTitle'))).toBeVisible();
    await capture(page, 'alerts-empty');
    await page.context().setOffline(true);
    await expect(getText(page, t('alerts:outdated'))).toBeVisible();
    await capture(page, 'alerts-outdated');
  }
);

defineScreenshots(
  'device faults',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const { pondId, gatewayId, deviceIds } =
      await createControlledPond(account);
    await account.call('PATCH', `/devices/${deviceIds.topup}`, {
      litresPerMinute: 10,
    });
    await account.call('PUT', `/devices/${deviceIds.topup}/mode`, {
      mode: 'auto',
    });
    const page = await openPhone({ account, path: `/ponds/${pondId}` });
    await expect(getText(page, t('devices:live.level'))).toBeVisible();
    await capture(page, 'devices-pond-overview');
    await changeSimulator(gatewayId, { faults: ['levelFault'], temp_c: 29.2 });
    await getButton(page, t('ponds:overview.devices')).click();
    await expect(getText(page, t('devices:live.fault'))).toBeVisible(
      REPORT_TIMEOUT
    );
    await getButton(page, t('devices:topup.reEnable')).scrollIntoViewIfNeeded();
    await capture(page, 'devices-topup-locked');
    await page.goto('/');
    await expect(getButton(page, `${t('alerts:title')} (2)`)).toBeVisible();
    await capture(page, 'alerts-bell');
    await getButton(page, `${t('alerts:title')} (2)`).click();
    await capture(page, 'alerts');
    await getButton(page, t('alerts:causes.tempHigh.title')).click();
    await capture(page, 'alerts-sheet');
    await disconnectController(account, gatewayId);
    await getButton(page, t('alerts:openDevices')).click();
    await capture(page, 'devices-controller-offline');
    await page.context().setOffline(true);
    await expect(
      getText(page, t('devices:notices.noConnection'))
    ).toBeVisible();
    await capture(page, 'devices-no-connection');
  }
);

import { AUTOMATIC_REGION } from '../../../src/types/vpn';
import { createTestApp } from '../../support/createTestApp';

const OSLO = { id: 'no-osl', names: { en: 'Oslo, Norway' } };

async function createAppWithRegions() {
  const app = await createTestApp({ preparePhone: phone => phone.vpnApi.setRegions([OSLO]) });
  await app.services.vpnRegions.refreshRegions();
  return app;
}

it('starts with the automatic region', async () => {
  const { services } = await createAppWithRegions();

  expect((await services.vpnRegions.getSelection()).selectedId).toBe(AUTOMATIC_REGION);
});

it('keeps the list and the last choice across a restart', async () => {
  const { services, restartApp } = await createAppWithRegions();
  await services.vpnRegions.selectRegion(OSLO.id);

  const { vpnRegions } = await restartApp();

  expect(await vpnRegions.getSelection()).toEqual({ regions: [OSLO], selectedId: OSLO.id });
});

it('keeps the cached list when the server refuses', async () => {
  const { phone, services } = await createAppWithRegions();
  phone.vpnApi.setMode('refuse');

  await expect(services.vpnRegions.refreshRegions()).rejects.toThrow('mode=refuse');

  expect((await services.vpnRegions.getSelection()).regions).toEqual([OSLO]);
});

it('falls back to the automatic region when the chosen one is withdrawn', async () => {
  const { phone, services } = await createAppWithRegions();
  await services.vpnRegions.selectRegion(OSLO.id);
  phone.vpnApi.setRegions([]);

  await services.vpnRegions.refreshRegions();

  expect((await services.vpnRegions.getSelection()).selectedId).toBe(AUTOMATIC_REGION);
});

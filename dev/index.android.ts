/** The entry of `npm run android:dev`: the real phone, with fakes in place of the owner's endpoints. */
import { createAndroidAdapters } from '../src/modules/createAndroidAdapters';
import { registerApp } from '../src/modules/registerApp';
import {
  createFakeReputationService,
  createFakeUrlReputationService,
} from './fakes/createFakeReputationServices';
import { DISABLED_UPDATE_CLIENT } from './fakes/definitions/disabledUpdateClient';
import { createFakeSpeedTestClient } from './fakes/speedTest/createFakeSpeedTestClient';
import { createFakeVpnApi } from './fakes/vpn/createFakeVpnApi';
import { createFakeVpnTunnel } from './fakes/vpn/createFakeVpnTunnel';
import { createFakePortalProbe } from './fakes/wifi/createFakePortalProbe';
import { SimulatedServicesBanner } from './SimulatedServicesBanner';

registerApp(
  {
    ...createAndroidAdapters(),
    definitionsUpdateClient: DISABLED_UPDATE_CLIENT,
    reputationService: createFakeReputationService(),
    speedTestClient: createFakeSpeedTestClient(),
    urlReputationService: createFakeUrlReputationService(),
    portalProbe: createFakePortalProbe(),
    vpnApi: createFakeVpnApi(),
    vpnTunnel: createFakeVpnTunnel(),
  },
  SimulatedServicesBanner,
);

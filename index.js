import { createAndroidAdapters } from './src/modules/createAndroidAdapters';
import { createRemoteClients } from './src/modules/createRemoteClients';
import { registerApp } from './src/modules/registerApp';
import NativeSystem from './src/modules/specs/NativeSystem';

registerApp({ ...createAndroidAdapters(), ...createRemoteClients(NativeSystem.getApiUrl()) });

export { createSpeedTestClients } from '../../modules/speedTest/createSpeedTestClients';

import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

it('shows an error with a code 15 s after connecting to an unreachable server', async () => {
  await renderApp({ preparePhone: phone => phone.vpnApi.setMode('drop') });
  await pressButton(/^VPN/);

  await pressButton('Connect');

  await advanceTime(14_999);
  expect(screen.getByText('Connecting')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText('Error')).toBeOnTheScreen();
  expect(screen.getByText(/didn’t answer within 15 seconds.*SERVER_TIMEOUT/s)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';

it('completes a scan in airplane mode and labels it "Offline scan"', async () => {
  const { services } = await renderApp({
    preparePhone(phone) {
      phone.appInventory.installApp({ packageName: 'com.example.notes' });
      phone.connectivity.setConnectionType('none');
    },
  });

  await pressButton('Scan now');

  expect(await screen.findByText('Offline scan')).toBeOnTheScreen();
  expect(await services.scan.listScanRuns()).toMatchObject([{ status: 'done', offline: true }]);
});

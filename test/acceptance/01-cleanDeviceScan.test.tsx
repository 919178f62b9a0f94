import { screen } from '@testing-library/react-native';
import { DOWNLOADS_PATH } from '../../dev/fakes/createFakeFileSystem';
import { pressButton, renderApp } from '../support/renderApp';

it('finds no threats on a clean device', async () => {
  const { services } = await renderApp({
    preparePhone(phone) {
      phone.appInventory.installApp({ packageName: 'com.example.notes' });
      phone.fileSystem.writeFile(`${DOWNLOADS_PATH}/ticket.pdf`, 'ticket');
    },
  });

  await pressButton('Scan now');

  expect(await screen.findByText('No threats found')).toBeOnTheScreen();
  expect(await services.scan.listScanRuns()).toMatchObject([
    { status: 'done', itemsChecked: 2, threatsFound: 0 },
  ]);
});

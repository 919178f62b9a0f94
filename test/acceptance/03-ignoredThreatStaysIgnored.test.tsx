import { screen } from '@testing-library/react-native';
import { buildEicarText } from '../../dev/fakes/content';
import { DOWNLOADS_PATH } from '../../dev/fakes/createFakeFileSystem';
import { openTab, pressButton, renderApp } from '../support/renderApp';

const EICAR_PATH = `${DOWNLOADS_PATH}/eicar.com`;

it('does not list an ignored threat after a rescan', async () => {
  const { services } = await renderApp({
    preparePhone: phone => phone.fileSystem.writeFile(EICAR_PATH, buildEicarText()),
  });
  await pressButton('Scan now');
  await pressButton('Ignore: eicar.com');

  await openTab('Home');
  await pressButton('Scan now');

  expect(await screen.findByText('No threats found')).toBeOnTheScreen();
  expect(screen.queryByText('eicar.com')).not.toBeOnTheScreen();
  expect(await services.threats.listAllowItems()).toMatchObject([{ target: EICAR_PATH }]);
});

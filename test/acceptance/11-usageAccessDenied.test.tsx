import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../support/renderApp';

it('shows a permission card on Insights without usage access', async () => {
  await renderApp({ deniedPermissions: ['usageAccess'] });

  await openTab('Insights');

  expect(await screen.findByText('Needs permission')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

import { MINUTE_MS } from '../../src/utils/units';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runInApp,
} from '../support/renderApp';
import { CLIPS, listGoalNotifications, prepareUsagePhone } from '../support/usageFixtures';

it('sends exactly one notification on the day that a 1-minute goal is exceeded', async () => {
  const { phone } = await renderApp({ preparePhone: prepareUsagePhone });
  await openTab('Insights');
  await pressButton(/Add a goal/);
  await pressButton(/Clips/);
  await pressControl('radio', '5 min');
  await pressButton('Less time');
  await pressButton('Less time');
  await pressButton('Save');

  await runInApp(() => phone.display.showApps(CLIPS.packageName));
  await advanceTime(2 * MINUTE_MS);
  expect(listGoalNotifications(phone)).toMatchObject([
    { body: expect.stringMatching(/ 1\smin goal/) },
  ]);

  await runInApp(() => phone.periodicJob.runJobAfter(15 * MINUTE_MS));
  expect(listGoalNotifications(phone)).toHaveLength(1);
});

import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

const CLIPS = { packageName: 'com.example.clips' };

function setGoals(preview: PreviewDriver) {
  return preview.runInPage(async ({ services }) => {
    await services.usageGoals.setGoal('com.example.clips', 30);
    await services.usageGoals.setGoal('com.example.chatter', 60);
    await services.usageGoals.setGoal('com.example.blockfall', 30);
  });
}

async function openInsights(preview: PreviewDriver) {
  await preview.openRoute('Insights');
  await preview.waitForText('insights.data.title');
}

async function openInsightsWithGoals(preview: PreviewDriver) {
  await setGoals(preview);
  await openInsights(preview);
}

async function openClipsPage(preview: PreviewDriver) {
  await preview.runInPage(({ services }) => services.usageTracker.pullUsage());
  await preview.openRoute('AppUsage', CLIPS);
  await preview.waitForText('insights.lastWeek');
}

export const SCENES: Scene[] = [
  { name: 'week', setUp: openInsightsWithGoals },
  {
    name: 'day',
    async setUp(preview) {
      await openInsights(preview);
      const name = await preview.translateKey('insights.screenTime.chart');
      await preview.app.getByRole('radiogroup', { name }).getByRole('radio').nth(3).click();
    },
  },
  {
    name: 'balance-and-data',
    async setUp(preview) {
      await openInsightsWithGoals(preview);
      const name = await preview.translateKey('insights.balance.title');
      await preview.app
        .getByRole('heading', { name })
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  {
    name: 'screen-time',
    async setUp(preview) {
      await openInsights(preview);
      await preview.openRoute('ScreenTime');
    },
  },
  {
    name: 'data',
    async setUp(preview) {
      await openInsights(preview);
      await preview.openRoute('DataUsage');
    },
  },
  {
    name: 'app',
    async setUp(preview) {
      await setGoals(preview);
      await openClipsPage(preview);
    },
  },
  {
    name: 'app-uninstalled',
    async setUp(preview) {
      await openClipsPage(preview);
      await preview.runInPage(({ phone, resumeApp }, { packageName }) => {
        phone.appInventory.uninstallApp(packageName);
        return resumeApp();
      }, CLIPS);
      await preview.waitForText('insights.app.uninstalled');
    },
  },
  {
    name: 'goal-sheet',
    async setUp(preview) {
      await openClipsPage(preview);
      await preview.pressButton('insights.goals.set');
    },
  },
  {
    name: 'add-goal',
    async setUp(preview) {
      await openInsights(preview);
      await preview.pressButton('insights.goals.add');
    },
  },
  {
    name: 'needs-permission',
    async setUp(preview) {
      await preview.runInPage(({ phone }) =>
        phone.permissionGateway.setGranted('usageAccess', false),
      );
      await preview.openRoute('Insights');
      await preview.waitForText('insights.permissionMessage');
    },
  },
  {
    name: 'empty',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => {
        phone.usageGateway.setEventRetentionDays(0);
        phone.usageGateway.clearTransfers();
      });
      await openInsights(preview);
    },
  },
  {
    name: 'outdated',
    async setUp(preview) {
      await preview.runInPage(async ({ phone, services }) => {
        await services.usageTracker.pullUsage();
        phone.usageGateway.setFailing(true);
      });
      await openInsights(preview);
    },
  },
];

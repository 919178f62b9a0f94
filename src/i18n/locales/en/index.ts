import appLock from './appLock.json';
import cleaner from './cleaner.json';
import common from './common.json';
import definitions from './definitions.json';
import home from './home.json';
import insights from './insights.json';
import onboarding from './onboarding.json';
import performance from './performance.json';
import permissions from './permissions.json';
import privacy from './privacy.json';
import protection from './protection.json';
import realtime from './realtime.json';
import scan from './scan.json';
import schedule from './schedule.json';
import settings from './settings.json';
import speedTest from './speedTest.json';
import threats from './threats.json';
import vault from './vault.json';
import vpn from './vpn.json';
import webShield from './webShield.json';
import wifi from './wifi.json';

export const en = {
  appLock,
  cleaner,
  common,
  definitions,
  home,
  insights,
  onboarding,
  performance,
  permissions,
  privacy,
  protection,
  realtime,
  scan,
  schedule,
  settings,
  speedTest,
  threats,
  vault,
  vpn,
  webShield,
  wifi,
};

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/units';
import { buildEicarText, type Content } from '../../fakes/content';
import { rebootPhone } from '../../fakes/rebootPhone';
import { usePolling, usePreview } from '../usePreview';
import { CheckboxControl, ControlSection, FileDropControl } from './controls';

const CLOCK_STEPS = {
  '15 minutes': 15 * MINUTE_MS,
  '1 hour': HOUR_MS,
  '1 day': DAY_MS,
  '1 week': 7 * DAY_MS,
};
const ATTACHMENTS_PATH = '/data/user/0/com.example.mail/cache';
const SHARED_MESSAGE =
  'Your account is locked. Sign in at https://harbor-bank.login.example/verify';

function NotificationShade() {
  const { backgroundGateway, launchIntents, notificationGateway } = usePreview().phone;
  const notifications = notificationGateway.getVisibleNotifications().reverse();
  const ongoingTitle = backgroundGateway.getOngoingTitle();
  usePolling();

  return (
    <ControlSection title="Notification shade">
      {notifications.map(notification => (
        <button
          key={notification.id}
          style={{ flexBasis: '100%', textAlign: 'left', fontWeight: 400 }}
          onClick={() => launchIntents.pressNotification(notification)}
        >
          <strong>{notification.title}</strong>
          <br />
          {notification.body}
        </button>
      ))}
      {notifications.length === 0 && <p>No alerts.</p>}
      <p>{ongoingTitle === null ? 'The service is not running.' : `Ongoing: ${ongoingTitle}`}</p>
    </ControlSection>
  );
}

function ClockControls() {
  const { phone, resumeApp } = usePreview();
  const { backgroundGateway, clock, periodicJob } = phone;
  usePolling();

  return (
    <ControlSection title="Clock and background work">
      <p>{clock.getNow().toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'short' })}</p>
      {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
        <button key={label} onClick={() => periodicJob.runJobAfter(durationMs).then(resumeApp)}>
          Advance {label}
        </button>
      ))}
      <button onClick={() => rebootPhone(phone)}>Reboot</button>
      <CheckboxControl
        label="Android refuses to start the service"
        getValue={backgroundGateway.isStartRefused}
        setValue={backgroundGateway.setStartRefused}
      />
    </ControlSection>
  );
}

function ShareControls() {
  const { fileSystem, launchIntents } = usePreview().phone;

  function shareAttachment(name: string, content: Content) {
    const path = `${ATTACHMENTS_PATH}/${name}`;
    fileSystem.writeFile(path, content);
    return launchIntents.shareFiles(path);
  }

  return (
    <ControlSection title="Share to Quillon">
      <FileDropControl label="Share a real file" onFile={shareAttachment} />
      <button onClick={() => shareAttachment('invoice.com', buildEicarText())}>
        Share a flagged attachment
      </button>
      <button onClick={() => launchIntents.shareText(SHARED_MESSAGE)}>Share a text message</button>
    </ControlSection>
  );
}

export function RealtimeControls() {
  return (
    <>
      <NotificationShade />
      <ClockControls />
      <ShareControls />
    </>
  );
}

import { LINKS } from '../../fakes/speedTest/createFakeSpeedTestClient';
import { createFetchSpeedTestClient } from '../../server/createFetchSpeedTestClient';
import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection, RemoteModeControl, SelectControl } from './controls';

const LINK_NAMES = Object.keys(LINKS) as (keyof typeof LINKS)[];

export function SpeedTestControls() {
  const { speedTestClient } = usePreview().phone;
  return (
    <ControlSection title="Speed test">
      <SelectControl
        label="Link speed"
        options={LINK_NAMES}
        getValue={() =>
          LINK_NAMES.find(name => LINKS[name] === speedTestClient.getLink()) ?? 'cable'
        }
        setValue={name => speedTestClient.setLink(LINKS[name])}
      />
      <RemoteModeControl label="Speed endpoints" behavior={speedTestClient} />
      <CheckboxControl
        label="Move real bytes through dev/server"
        getValue={() => speedTestClient.getServer() !== null}
        setValue={isOn =>
          speedTestClient.setServer(isOn ? createFetchSpeedTestClient(location.origin) : null)
        }
      />
    </ControlSection>
  );
}

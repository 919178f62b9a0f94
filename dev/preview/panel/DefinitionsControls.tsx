import { MEGABYTE } from '../../../src/utils/units';
import { DOWNLOADS_PATH } from '../../fakes/createFakeFileSystem';
import { UPDATE_FAULTS } from '../../fakes/definitions/createDefinitionsPublisher';
import { NEWLY_LISTED_FILE_CONTENT } from '../../sampleData/definitionsSamples';
import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection, RemoteModeControl, SelectControl } from './controls';

export function DefinitionsControls() {
  const { phone } = usePreview();
  const client = phone.definitionsUpdateClient;

  function publishUpdate(chunkLatencyMs: number, sizeBytes?: number) {
    client.setChunkLatency(chunkLatencyMs);
    client.publishUpdate({ sizeBytes });
  }

  function downloadNewlyListedFile() {
    phone.fileSystem.writeFile(`${DOWNLOADS_PATH}/invoice.pdf`, NEWLY_LISTED_FILE_CONTENT);
  }

  return (
    <ControlSection title="Definitions">
      <button onClick={downloadNewlyListedFile}>Download a file that only the update lists</button>
      <button onClick={() => publishUpdate(100)}>Publish a small update</button>
      <button onClick={() => publishUpdate(700, 15 * MEGABYTE)}>Publish a large update</button>
      <SelectControl
        label="Update fault"
        options={UPDATE_FAULTS}
        getValue={client.getFault}
        setValue={client.setFault}
      />
      <RemoteModeControl label="Update server" behavior={client} />
      <CheckboxControl
        label="Build has a public key"
        getValue={() => client.getPublicKey() !== null}
        setValue={client.setHasPublicKey}
      />
    </ControlSection>
  );
}

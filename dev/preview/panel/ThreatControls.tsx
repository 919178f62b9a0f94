import { DOWNLOADS_PATH } from '../../fakes/createFakeFileSystem';
import { installSampleApp } from '../../sampleData/appSamples';
import { downloadEicarFile, installMaliciousApp } from '../../sampleData/threatSamples';
import { usePreview } from '../usePreview';
import { ControlSection, FileDropControl } from './controls';

export function ThreatControls() {
  const { phone } = usePreview();
  return (
    <ControlSection title="Files and apps">
      <FileDropControl
        label="Drop a real file into Downloads"
        onFile={(name, content) => phone.fileSystem.writeFile(`${DOWNLOADS_PATH}/${name}`, content)}
      />
      <button onClick={() => downloadEicarFile(phone)}>Download the EICAR file</button>
      <button onClick={() => installMaliciousApp(phone)}>Install a flagged app</button>
      <button onClick={() => installSampleApp(phone, 'Tide Times', 'waves', '#0891B2')}>
        Install a clean app
      </button>
    </ControlSection>
  );
}

import { FILES_PATH } from '../../fakes/createFakeFileSystem';
import { CAMERA_PATH } from '../../sampleData/vaultSamples';
import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection, FileDropControl } from './controls';

export function VaultControls() {
  const { appProcess, appStorage, databaseDriver, fileSystem, secretStore } = usePreview().phone;

  function deleteDatabase() {
    databaseDriver.deleteDatabase('quillon.db');
    appProcess.killProcess();
  }

  async function truncateNewestItem() {
    const [item] = await (await appProcess.getServices()).vault.listItems(1);
    if (!item) return;
    for (const extension of ['photo', 'preview', 'thumb']) {
      const path = `${FILES_PATH}/vault/${item.id}.${extension}`;
      fileSystem.writeFile(path, fileSystem.readFile(path).slice(0, -1));
    }
  }

  return (
    <ControlSection title="Vault and keychain">
      <FileDropControl
        label="Drop a real photo into the gallery"
        onFile={(name, content) => fileSystem.writeFile(`${CAMERA_PATH}/${name}`, content)}
      />
      <CheckboxControl
        label="Keystore works"
        getValue={secretStore.isAvailable}
        setValue={secretStore.setAvailable}
      />
      <button onClick={secretStore.loseKeystoreKey}>Lose the Keystore key</button>
      <button onClick={deleteDatabase}>Lose the database</button>
      <button onClick={truncateNewestItem}>Damage the newest hidden photo</button>
      <button onClick={appStorage.openManageSpace}>Open “Clear storage”</button>
    </ControlSection>
  );
}

import type { Bytes } from '../../../src/types/crypto';
import { PICKER_COPY_PREFIX, type PickedPhoto } from '../../../src/types/vault';
import { getExtension, getFileName } from '../../../src/utils/paths';
import type { FakeCore } from '../createFakeCore';
import { CACHE_PATH } from '../createFakeFileSystem';
import { createFileError } from '../createFileTree';
import type { FakeMediaStore } from './createFakeMediaStore';
import { redactLocation } from './photoContent';

interface PickerEntry {
  name: string;
  content: Bytes;
}

/** The path of a gallery photo, or a photo that exists only in the cloud. */
export type PickerChoice = string | PickerEntry;

type PickerPresenter = () => Promise<PickerChoice[]>;

/** Android's photo picker behind react-native-image-picker. With no presenter, the user cancels. */
export function createFakePhotoPicker(
  { fileSystem, crypto }: FakeCore,
  mediaStore: FakeMediaStore,
) {
  const queuedSelections: PickerChoice[][] = [];
  let presentPicker: PickerPresenter = async () => [];

  function resolveChoice(choice: PickerChoice): PickerEntry {
    if (typeof choice !== 'string') return choice;
    const photo = mediaStore.listPhotos().find(({ path }) => path === choice);
    if (!photo) throw createFileError('ENOENT', choice);
    const name = `${getFileName(photo.uri)}.${getExtension(choice)}`;
    return { name, content: fileSystem.readFile(choice) };
  }

  function copyToCache({ name, content }: PickerEntry): PickedPhoto {
    const extension = getExtension(name);
    const copyPath = `${CACHE_PATH}/${PICKER_COPY_PREFIX}${crypto.randomUUID()}.${extension}`;
    // The library ignores a failed copy, and reports the truncated file.
    const copiedLength = fileSystem.isDiskFull() ? Math.floor(content.length / 2) : content.length;
    fileSystem.writeFile(copyPath, redactLocation(content).slice(0, copiedLength));
    return { copyPath, name, mimeType: `image/${extension === 'jpg' ? 'jpeg' : extension}` };
  }

  return {
    async pickPhotos() {
      const choices = queuedSelections.shift() ?? (await presentPicker());
      return choices.map(resolveChoice).map(copyToCache);
    },

    queueSelection: (...choices: PickerChoice[]) => void queuedSelections.push(choices),
    setPresenter: (presenter: PickerPresenter) => void (presentPicker = presenter),
  };
}

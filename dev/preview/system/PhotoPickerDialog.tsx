import { useState } from 'react';
import type { PickerChoice } from '../../fakes/vault/createFakePhotoPicker';
import { drawLandscape } from '../../sampleData/drawLandscape';
import { usePreview } from '../usePreview';
import { PhotoImage } from './GalleryApp';

const CLOUD_PHOTO_SEED = 40;

/** Android's photo picker: the gallery's photos, and one that exists only in the cloud. */
export function PhotoPickerDialog({ onClose }: { onClose(choices: PickerChoice[]): void }) {
  const { mediaStore, fileSystem } = usePreview().phone;
  const [choices, setChoices] = useState<PickerChoice[]>([]);
  const [entries] = useState(() => {
    const cloudPhoto = { name: 'Cloud photo.jpg', content: drawLandscape(CLOUD_PHOTO_SEED) };
    const localEntries = mediaStore
      .listPhotos()
      .map(({ name, path }) => ({ name, content: fileSystem.readFile(path), choice: path }));
    return [...localEntries, { ...cloudPhoto, choice: cloudPhoto }];
  });

  function toggleChoice(choice: PickerChoice) {
    const otherChoices = choices.filter(otherChoice => otherChoice !== choice);
    setChoices(choices.includes(choice) ? otherChoices : [...choices, choice]);
  }

  return (
    <div className="system-dialog-scrim">
      <div role="dialog" aria-label="Photo picker" className="photo-picker">
        <header>
          <button onClick={() => onClose([])}>Cancel</button>
          <h2>Photos</h2>
          <button disabled={choices.length === 0} onClick={() => onClose(choices)}>
            Add ({choices.length})
          </button>
        </header>
        <div className="photo-grid">
          {entries.map(({ name, content, choice }, index) => (
            <label key={index}>
              <PhotoImage name={name} content={content} />
              <input
                type="checkbox"
                checked={choices.includes(choice)}
                onChange={() => toggleChoice(choice)}
              />
              {typeof choice !== 'string' && (
                <span className="glyph" aria-hidden>
                  cloud
                </span>
              )}
            </label>
          ))}
        </div>
      </div>
    </div>
  );
}

import { memo } from 'react';
import type { Bytes } from '../../../src/types/crypto';
import { convertBytesToText } from '../../../src/utils/encoding';
import { usePolling, usePreview } from '../usePreview';
import './gallery.css';

/** Browsers identify the format from the content, so the MIME type need not be exact. */
export const PhotoImage = memo(function PhotoImage(photo: { name: string; content: Bytes }) {
  const source = `data:image/jpeg;base64,${convertBytesToText(photo.content, 'base64')}`;
  return <img src={source} alt={photo.name} title={photo.name} />;
});

/** The phone's gallery. It shows what MediaStore lists. */
export function GalleryApp() {
  const { mediaStore, fileSystem } = usePreview().phone;
  const photos = mediaStore.listPhotos();
  usePolling();
  return (
    <section className="gallery" aria-label="Gallery">
      <h2>Gallery</h2>
      <p>{photos.length === 1 ? '1 photo' : `${photos.length} photos`}</p>
      <div className="photo-grid">
        {photos.map(({ path, name }) => (
          <PhotoImage key={path} name={name} content={fileSystem.readFile(path)} />
        ))}
      </div>
    </section>
  );
}

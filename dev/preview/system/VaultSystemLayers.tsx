import { useEffect, useState, useSyncExternalStore } from 'react';
import { ManageSpaceRoot } from '../../../src/ManageSpaceRoot';
import type { Bytes } from '../../../src/types/crypto';
import type { PickerChoice } from '../../fakes/vault/createFakePhotoPicker';
import { createCanvasContext, encodeJpeg } from '../../sampleData/drawLandscape';
import { NATIVE_VIEWS } from '../nativeViews';
import { usePreview } from '../usePreview';
import { PhotoPickerDialog } from './PhotoPickerDialog';

async function scaleWithCanvas(content: Bytes, maxPixelCount: number): Promise<Bytes> {
  const image = await createImageBitmap(new Blob([content]));
  const scale = Math.min(1, Math.sqrt(maxPixelCount / image.width / image.height));
  const context = createCanvasContext(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
  return encodeJpeg(context);
}

/** The windows that Android opens for the vault: the photo picker and "Clear storage". */
export function VaultSystemLayers() {
  const { phone, getServices } = usePreview();
  const { appStorage, imageProcessor, photoPicker } = phone;
  const [pickerRequest, setPickerRequest] = useState<{ resolve(choices: PickerChoice[]): void }>();
  const isManageSpaceOpen = useSyncExternalStore(
    appStorage.subscribe,
    appStorage.isManageSpaceOpen,
  );

  useEffect(() => {
    imageProcessor.setScaler(scaleWithCanvas);
    photoPicker.setPresenter(() => new Promise(resolve => setPickerRequest({ resolve })));
  }, [imageProcessor, photoPicker]);

  function handlePickerClose(choices: PickerChoice[]) {
    pickerRequest?.resolve(choices);
    setPickerRequest(undefined);
  }

  return (
    <>
      {isManageSpaceOpen && (
        <div role="dialog" aria-label="Clear storage" className="manage-space">
          <ManageSpaceRoot getServices={getServices} nativeViews={NATIVE_VIEWS} />
        </div>
      )}
      {pickerRequest && <PhotoPickerDialog onClose={handlePickerClose} />}
    </>
  );
}

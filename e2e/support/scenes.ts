import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { PreviewDriver } from './previewTest';

/** One screen in one state. */
export interface Scene {
  name: string;
  /** Options for `openPreview`. */
  previewOptions?: Record<string, string>;
  setUp(preview: PreviewDriver): Promise<void>;
}

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

/** Collects `SCENES` from every file in e2e/scenes, and prefixes each name with its file's name. */
export function loadScenes(): Scene[] {
  const requireModule = createRequire(__filename);
  return readdirSync(SCENES_DIRECTORY).flatMap(fileName => {
    const { SCENES } = requireModule(path.join(SCENES_DIRECTORY, fileName)) as { SCENES: Scene[] };
    return SCENES.map(scene => ({ ...scene, name: `${path.parse(fileName).name}-${scene.name}` }));
  });
}

/** A sheet measures its content and moves into position over a few frames. */
export function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 12; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

export async function showScene(preview: PreviewDriver, scene: Scene) {
  await preview.openPreview({ frame: 'off', ...scene.previewOptions });
  await scene.setUp(preview);
  await waitForLayout(preview.page);
}

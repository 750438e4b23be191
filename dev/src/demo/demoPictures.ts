import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { IconifyJSON } from '@iconify-json/noto';
import { getIconData, iconToHTML, iconToSVG } from '@iconify/utils';
import { IMAGE_SIZES } from '@punnet/domain/media';
import type { ServerContext } from '@punnet/server/platform/context';
import { storeImage } from '@punnet/server/platform/media/mediaStore';
import { resolveProjectPath } from '@punnet/server/platform/paths';

import type { DemoPicture } from './content/types';

const require = createRequire(import.meta.url);

function getNotoSvg(name: string): string {
  // Required on first use, because the set is 25 MB.
  const icon = getIconData(require('@iconify-json/noto/icons.json') as IconifyJSON, name);
  if (!icon) {
    throw new Error(`@iconify-json/noto has no icon named "${name}"`);
  }
  const { body, attributes } = iconToSVG(icon);
  return iconToHTML(body, { viewBox: attributes.viewBox });
}

/** Stores a demo picture as an upload would be, and returns its key. */
export async function storeDemoPicture(
  { settings }: ServerContext,
  picture: DemoPicture,
): Promise<string> {
  const [source, name = ''] = picture.split(':');
  const svg =
    source === 'noto'
      ? getNotoSvg(name)
      : await readFile(resolveProjectPath('dev/drawings', `${name}.svg`), 'utf8');
  const sizedSvg = svg.replace(
    '<svg',
    `<svg width="${IMAGE_SIZES.large}" height="${IMAGE_SIZES.large}"`,
  );
  return storeImage(settings.mediaDirectory, Buffer.from(sizedSvg));
}

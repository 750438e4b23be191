import { z } from 'zod';

/** The longer side of each stored rendition, in pixels. */
export const IMAGE_SIZES = { small: 192, medium: 480, large: 1080 } as const;
export type ImageSize = keyof typeof IMAGE_SIZES;

// A key is the kind of media and a hash of its content, so its files never change.
export const imageKeySchema = z.string().regex(/^(cutout|photo)-[0-9a-f]{24}$/, 'Add a picture.');
export const videoKeySchema = z.string().regex(/^video-[0-9a-f]{24}$/);

/** Rendition paths, relative to the API's address. */
export const imageSchema = z.object({
  /** A cut-out has transparency and sits on a tint. A photograph fills its slot. */
  isCutout: z.boolean(),
  small: z.string(),
  medium: z.string(),
  large: z.string(),
});
export type ImageSet = z.infer<typeof imageSchema>;

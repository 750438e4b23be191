import { Box, Button, FormHelperText, Stack } from '@mui/material';
import { type ColorName, radii } from '@punnet/brand/tokens';
import { getMediaFileName, MEDIA_FILE_PREFIX } from '@punnet/domain/media';
import { officeMediaRoutes } from '@punnet/domain/office';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { callRoute, readFileBody } from '../api/client';
import { FileButton } from '../components/FileButton';
import { Picture } from '../components/Picture';
import { type FieldProps, useField } from './useField';

export const UPLOAD_MUTATION_KEY = ['upload'];
const PREVIEW_SIZE = 112;

interface MediaInputProps extends FieldProps {
  route: (typeof officeMediaRoutes)[keyof typeof officeMediaRoutes];
  accept: string;
  renderPreview: (key: string | null) => ReactNode;
}

function MediaInput({
  source,
  label,
  helperText,
  readOnly,
  route,
  accept,
  renderPreview,
}: MediaInputProps): ReactNode {
  const { value, setValue, errorMessage, inputRef } = useField<string>(source);
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (file: File) => callRoute(route, { body: await readFileBody(file, route) }),
    onSuccess: ({ key }) => setValue(key),
  });
  const message = upload.error?.message ?? errorMessage;

  return (
    <Stack role="group" aria-label={label} direction="row" sx={styles.group}>
      {renderPreview(value)}
      <div>
        <FileButton
          ref={inputRef}
          accept={accept}
          onFile={upload.mutate}
          loading={upload.isPending}
          disabled={readOnly}
        >
          {value ? 'Replace' : 'Upload'} {label.toLowerCase()}
        </FileButton>
        {value && !readOnly && (
          <Button color="inherit" onClick={() => setValue(null)} sx={{ ml: 1 }}>
            Remove
          </Button>
        )}
        <FormHelperText error={Boolean(message)}>{message ?? helperText}</FormHelperText>
      </div>
    </Stack>
  );
}

/** Uploads a picture at once, and holds its key or null. */
export function PictureInput({ tint, ...field }: FieldProps & { tint?: ColorName }): ReactNode {
  return (
    <MediaInput
      helperText="JPEG, PNG or WebP. A transparent background shows on a tint."
      {...field}
      route={officeMediaRoutes.uploadPicture}
      accept="image/jpeg,image/png,image/webp"
      renderPreview={key => <Picture imageKey={key} tint={tint} size={PREVIEW_SIZE} />}
    />
  );
}

/** Uploads a video at once, and holds its key or null. */
export function VideoInput(field: FieldProps): ReactNode {
  return (
    <MediaInput
      helperText="MP4 with H.264."
      {...field}
      route={officeMediaRoutes.uploadVideo}
      accept="video/mp4"
      renderPreview={key =>
        key && (
          <Box
            component="video"
            src={MEDIA_FILE_PREFIX + getMediaFileName(key)}
            controls
            sx={styles.video}
          />
        )
      }
    />
  );
}

const styles = {
  group: { flexWrap: 'wrap', alignItems: 'center', gap: 2, mt: 1, mb: 2 },
  video: { height: PREVIEW_SIZE, borderRadius: radii.input },
} as const;

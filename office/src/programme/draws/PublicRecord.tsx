import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined';
import { Button, Stack, Typography } from '@mui/material';
import { buildPath } from '@punnet/domain/api';
import { type OfficeDraw, officeDrawResultRoutes } from '@punnet/domain/office';
import type { ReactNode } from 'react';

import { Facts } from '../../components/Facts';

export function PublicRecord({ draw }: { draw: OfficeDraw }): ReactNode {
  return (
    <Stack sx={{ alignItems: 'flex-start', gap: 2, maxWidth: 720 }}>
      <Typography>
        A secret number, the seed, decides the winners. Its fingerprint is published when the draw
        opens and the seed itself afterwards, so anyone can check the result. The record lists
        tickets and names nobody.
      </Typography>
      <Facts
        facts={{
          Fingerprint: draw.seedHash ?? 'Published when the draw opens',
          Seed: draw.seed ?? 'Published after the draw',
        }}
      />
      {draw.status === 'drawn' && (
        <Button
          href={buildPath(officeDrawResultRoutes.getRecord, { id: draw.id })}
          download={`draw-${draw.id}.txt`}
          variant="outlined"
          startIcon={<FileDownloadOutlined />}
        >
          Download the record
        </Button>
      )}
    </Stack>
  );
}

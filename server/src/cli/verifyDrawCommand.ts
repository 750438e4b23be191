import { open } from 'node:fs/promises';
import path from 'node:path';

import type { RecordHeader } from '@punnet/domain/draws';

import { verifyRecord } from '../draws/verifyRecord';
import { getErrorCode, OperatorError } from '../platform/operatorError';
import { type AdminCommand, createUsageError } from './command';

async function verifyRecordFile(filePath: string): Promise<RecordHeader> {
  try {
    const file = await open(filePath);
    return await verifyRecord(file.readLines());
  } catch (error) {
    const errorCode = getErrorCode(error);
    throw errorCode ? new OperatorError(`Cannot read ${filePath} (${errorCode}).`) : error;
  }
}

export const verifyDrawCommand: AdminCommand = {
  name: 'verify-draw',
  usage: '<record file> [seed hash published at opening]',
  async run([fileName, expectedSeedHash, ...extraArgs]) {
    if (!fileName || extraArgs.length > 0) {
      throw createUsageError(verifyDrawCommand);
    }
    // npm changes the working directory, and keeps the caller's in INIT_CWD.
    const header = await verifyRecordFile(path.resolve(process.env.INIT_CWD ?? '', fileName));
    if (expectedSeedHash && expectedSeedHash.toLowerCase() !== header.seedHash) {
      throw new OperatorError(
        `The record's seedHash is ${header.seedHash}, not ${expectedSeedHash}.`,
      );
    }
    console.log(`The result of draw ${header.drawId} follows from its record.`);
    console.log(`Seed hash: ${header.seedHash}`);
    console.log(`Tickets: ${header.entryCount}`);
    console.log(`Winners: ${header.winners.join(', ') || 'none'}`);
  },
};

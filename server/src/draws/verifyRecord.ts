import {
  type RankedTicket,
  rankTickets,
  type RecordHeader,
  recordHeaderSchema,
} from '@punnet/domain/draws';
import isEqual from 'lodash/isEqual.js';

import { OperatorError } from '../platform/operatorError';
import { hashText } from './drawCrypto';
import { TICKET_BATCH_SIZE } from './record';

function createRecordError(reason: string): OperatorError {
  return new OperatorError(`The record does not verify: ${reason}.`);
}

function parseHeader(line: string): RecordHeader {
  try {
    return recordHeaderSchema.parse(JSON.parse(line));
  } catch {
    throw createRecordError('line 1 is not the header of a draw record');
  }
}

function assertHeaderMatches(
  header: RecordHeader,
  ranking: RankedTicket[],
  ticketCount: number,
): void {
  const rankedCodes = ranking.map(ticket => ticket.ticketCode);
  if (hashText(header.seed) !== header.seedHash) {
    throw createRecordError('seedHash is not the SHA-256 of seed');
  }
  if (ticketCount !== header.entryCount) {
    throw createRecordError(
      `entryCount is ${header.entryCount}, but it lists ${ticketCount} tickets`,
    );
  }
  if (!isEqual(header.winners, rankedCodes.slice(0, header.winnerCount))) {
    throw createRecordError('winners do not follow from the seed and the tickets');
  }
  if (!isEqual(header.reserves, rankedCodes.slice(header.winnerCount))) {
    throw createRecordError('reserves do not follow from the seed and the tickets');
  }
}

/** Repeats a draw from its record, in constant memory. Throws an OperatorError on a mismatch. */
export async function verifyRecord(
  lines: AsyncIterable<string> | Iterable<string>,
): Promise<RecordHeader> {
  let header: RecordHeader | undefined;
  let ranking: RankedTicket[] = [];
  let batch: string[] = [];
  let previousTicketCode = '';
  let ticketCount = 0;

  for await (const line of lines) {
    if (!header) {
      header = parseHeader(line);
      continue;
    }
    if (line <= previousTicketCode) {
      throw createRecordError(`ticket "${line}" is repeated or out of order`);
    }
    previousTicketCode = line;
    ticketCount += 1;
    batch.push(line);
    if (batch.length === TICKET_BATCH_SIZE) {
      ranking = rankTickets(ranking, batch, { ...header, hashText });
      batch = [];
    }
  }
  if (!header) {
    throw createRecordError('it is empty');
  }
  assertHeaderMatches(header, rankTickets(ranking, batch, { ...header, hashText }), ticketCount);
  return header;
}

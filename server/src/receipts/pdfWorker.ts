import { buffer } from 'node:stream/consumers';

import {
  type ColorName,
  palettes,
  spacing,
  textTokens,
  type TextVariant,
} from '@punnet/brand/tokens';
import type { ChainSettings } from '@punnet/domain/chain';
import { formatInstant, formatMoney } from '@punnet/domain/format';
import { formatPointsChange } from '@punnet/domain/points';
import { formatLineQuantity, type Receipt, type ReceiptLine } from '@punnet/domain/receipts';
import capitalize from 'lodash/capitalize.js';
import PDFDocument from 'pdfkit';

import { resolveProjectPath } from '../platform/paths';

const MARGIN = 56;
const VALUE_COLUMN_WIDTH = 150;
/** A receipt line starts a new page when less height than this is left. */
const MIN_LINE_HEIGHT = 44;

interface PdfTask {
  receipt: Receipt;
  chain: ChainSettings;
}

interface Row {
  text: string;
  /** Aligned to the right margin. */
  value?: string;
  variant: TextVariant;
  color?: ColorName;
}

function reserveHeight(pdf: PDFKit.PDFDocument, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
}

function writeRow(pdf: PDFKit.PDFDocument, { text, value, variant, color = 'ink' }: Row): void {
  const { fontFamily, fontSize } = textTokens[variant];
  pdf.font(resolveProjectPath('brand/fonts', `${fontFamily}.ttf`), fontSize);
  pdf.fillColor(palettes.light[color]);

  const textOptions = { width: pdf.page.width - 2 * MARGIN - VALUE_COLUMN_WIDTH };
  const height = Math.max(pdf.heightOfString(text, textOptions), pdf.currentLineHeight());
  reserveHeight(pdf, height);

  const top = pdf.y;
  pdf.text(text, MARGIN, top, textOptions);
  pdf.text(value ?? '', MARGIN, top, { align: 'right' });
  pdf.y = top + height;
}

function drawDivider(pdf: PDFKit.PDFDocument): void {
  const y = pdf.y + spacing.md;
  pdf.moveTo(MARGIN, y).lineTo(pdf.page.width - MARGIN, y);
  pdf.stroke(palettes.light.hairline);
  pdf.y = y + spacing.md;
}

function writeLine(pdf: PDFKit.PDFDocument, line: ReceiptLine, currency: string): void {
  reserveHeight(pdf, MIN_LINE_HEIGHT);
  const name = line.product?.name ?? (line.label || `${capitalize(line.kind)} ${line.code ?? ''}`);
  writeRow(pdf, {
    text: name,
    value: formatMoney(line.amountCents, currency),
    variant: 'smallStrong',
  });

  const quantity = formatLineQuantity(line, currency);
  const hasSaving = line.kind === 'item' && line.savedCents > 0;
  const saving = hasSaving ? `Saved ${formatMoney(line.savedCents, currency)}` : '';
  if (quantity || saving) {
    writeRow(pdf, { text: quantity, value: saving, variant: 'small', color: 'muted' });
  }
  pdf.y += spacing.sm;
}

export function renderReceiptPdf({ receipt, chain }: PdfTask): Promise<Buffer> {
  const { currency, companyName } = chain;
  const title = `Receipt ${receipt.reference}`;
  const time = formatInstant(receipt.purchasedAt, 'dayMonthYearTime', receipt.timeZone);
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    info: { Title: title, Author: companyName, CreationDate: new Date(receipt.receivedAt) },
  });

  writeRow(pdf, { text: companyName, variant: 'display', color: 'brandText' });
  writeRow(pdf, { text: receipt.storeName, variant: 'heading' });
  writeRow(pdf, { text: time, variant: 'small', color: 'muted' });
  writeRow(pdf, { text: title, variant: 'small', color: 'muted' });
  drawDivider(pdf);

  for (const line of receipt.lines) {
    writeLine(pdf, line, currency);
  }
  drawDivider(pdf);

  const { totalCents, savedCents, pointsEarned } = receipt;
  writeRow(pdf, { text: 'Total', value: formatMoney(totalCents, currency), variant: 'price' });
  if (savedCents > 0) {
    const value = formatMoney(savedCents, currency);
    writeRow(pdf, { text: 'You saved', value, variant: 'small', color: 'good' });
  }
  writeRow(pdf, { text: 'Points', value: formatPointsChange(pointsEarned), variant: 'small' });

  pdf.end();
  return buffer(pdf);
}

import { z } from 'zod';

import { defineRoute, emptySchema } from '../api';
import { productInputSchema } from '../products';
import { defineListRoute } from './resource';

/** Unmatched lines are counted over this many of the latest receipts, which bounds the cost. */
export const COVERAGE_RECEIPT_COUNT = 10_000;

const unmatchedLineSchema = z.object({
  id: z.string(),
  /** For a scale barcode, only the digits that name the item. */
  code: z.string().nullable(),
  label: z.string(),
  lineCount: z.int(),
});
export type UnmatchedLine = z.infer<typeof unmatchedLineSchema>;

export const lineLinkChoiceSchema = z.object({
  productId: z.uuid('Choose a product.'),
  kind: z.enum(['code', 'label']),
});

const { code, tillLabels } = productInputSchema.shape;

export const officeUnmatchedLineRoutes = {
  list: defineListRoute({
    name: 'unmatched-lines',
    access: 'editor',
    record: unmatchedLineSchema,
    sortFields: ['lineCount', 'label', 'code'],
  }),
  link: defineRoute({
    method: 'POST',
    path: '/office/api/products/aliases',
    access: 'editor',
    summary: 'Link a till code or label to a product, on past receipts too',
    body: z.discriminatedUnion('kind', [
      lineLinkChoiceSchema.extend({ kind: z.literal('code'), value: code }),
      lineLinkChoiceSchema.extend({ kind: z.literal('label'), value: tillLabels.element }),
    ]),
    response: emptySchema,
    status: 201,
  }),
};

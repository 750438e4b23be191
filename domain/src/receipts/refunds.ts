interface ProductLine {
  receiptId: string;
  productId: string;
  amountCents: number;
}

/** Takes `refundCents` off the end of `purchases`, and removes those that it repays in full. */
function applyRefund(purchases: ProductLine[], refundCents: number): void {
  let remainingCents = refundCents;
  for (const purchase of [...purchases].reverse()) {
    if (purchase.amountCents > remainingCents) {
      purchase.amountCents -= remainingCents;
      return;
    }
    remainingCents -= purchase.amountCents;
    purchases.pop();
  }
}

/**
 * Reduces lines, oldest first, to one purchase for each receipt and product. A refund does not name
 * its sale, so it counts against the latest earlier purchases of its product.
 */
export function subtractRefunds<Line extends ProductLine>(lines: readonly Line[]): Line[] {
  const copies = lines.map(line => ({ ...line }));
  const purchasesByProduct = new Map<string, Line[]>();

  for (const line of copies) {
    const purchases = purchasesByProduct.get(line.productId) ?? [];
    purchasesByProduct.set(line.productId, purchases);

    const sameReceiptPurchase = purchases.find(({ receiptId }) => receiptId === line.receiptId);
    if (line.amountCents < 0) {
      applyRefund(purchases, -line.amountCents);
    } else if (sameReceiptPurchase) {
      sameReceiptPurchase.amountCents += line.amountCents;
    } else {
      purchases.push(line);
    }
  }

  const remaining = new Set([...purchasesByProduct.values()].flat());
  return copies.filter(line => remaining.has(line));
}

interface ProductLine {
  receiptId: string;
  productId: string;
  qty: number;
  amountCents: number;
}

/** Takes `refund` off the end of `purchases`, and removes those that it repays or returns whole. */
function applyRefund(purchases: ProductLine[], refund: ProductLine): void {
  let remainingCents = -refund.amountCents;
  let remainingQty = refund.qty;
  for (const purchase of [...purchases].reverse()) {
    // On the purchase's own receipt, a negative line may be a markdown rather than a return.
    const returnedQty = purchase.receiptId === refund.receiptId ? 0 : remainingQty;
    // After a separate discount line, a return repays less than the item's own line.
    if (purchase.amountCents > remainingCents && purchase.qty > returnedQty) {
      purchase.amountCents -= remainingCents;
      purchase.qty -= returnedQty;
      return;
    }
    purchases.pop();
    remainingCents -= purchase.amountCents;
    remainingQty = Math.max(0, remainingQty - purchase.qty);
    if (remainingCents <= 0) {
      return;
    }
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
      applyRefund(purchases, line);
    } else if (sameReceiptPurchase) {
      sameReceiptPurchase.qty += line.qty;
      sameReceiptPurchase.amountCents += line.amountCents;
    } else {
      purchases.push(line);
    }
  }

  const remaining = new Set([...purchasesByProduct.values()].flat());
  return copies.filter(line => remaining.has(line));
}

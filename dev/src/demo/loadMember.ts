import { addMilliseconds, DAY_MS } from '@punnet/domain/calendar';
import { createMember, findMemberIdByEmail, updateMember } from '@punnet/server/members/members';
import type { ServerContext } from '@punnet/server/platform/context';
import { addFavourite } from '@punnet/server/products/favourites';

import { DEMO_MEMBER_EMAIL, DEMO_STORE_CODE, getDemoId } from './demoIds';

const MEMBERSHIP_AGE_MS = 300 * DAY_MS;
const FAVOURITE_PRODUCT_CODES = ['4959', '4046', '6104', '8103'];

/** Returns the demo member's id. */
export async function loadDemoMember({ db, clock }: ServerContext): Promise<string> {
  const existingId = await findMemberIdByEmail(db, DEMO_MEMBER_EMAIL);
  if (existingId) {
    return existingId;
  }
  return db.transaction().execute(async transaction => {
    const memberId = await createMember(
      transaction,
      { email: DEMO_MEMBER_EMAIL, firstName: 'Camille', postcode: '69004', acceptRules: true },
      addMilliseconds(clock.now(), -MEMBERSHIP_AGE_MS),
    );
    await updateMember(transaction, memberId, {
      favouriteStoreId: getDemoId('store', DEMO_STORE_CODE),
    });
    for (const code of FAVOURITE_PRODUCT_CODES) {
      const productId = getDemoId('product', code);
      await addFavourite(transaction, { memberId, productId }, clock.now());
    }
    return memberId;
  });
}

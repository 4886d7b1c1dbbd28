import { PRODUCT_IDS } from '../src/domain/entitlement/products';
import type { Services } from '../src/services/Services';

/** Buys a yearly subscription from the FakeEntitlementService. It expires after 365 days. */
export async function grantEntitlement({
  entitlementService,
}: Pick<Services, 'entitlementService'>): Promise<void> {
  await entitlementService.purchase(PRODUCT_IDS.yearly);
}

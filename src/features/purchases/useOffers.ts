import { useCallback, useEffect, useState } from 'react';
import { useTask } from '../../common/useTask';
import { PRODUCT_TYPES } from '../../domain/entitlement/products';
import type { Offer } from '../../ports/EntitlementService';
import { useServices } from '../../services/useServices';

/**
 * Loads the store's offers, which are null until then. It also refreshes the entitlement, which
 * reveals a renewal or a pass that was bought on another device.
 */
export function useOffers() {
  const { entitlementService } = useServices();
  const { runTask } = useTask();
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(true);

  const loadOffers = useCallback(async () => {
    setOffers(null);
    setIsRefreshing(true);
    const refresh = runTask(() => entitlementService.getEntitlement());
    const storeOffers = await entitlementService.getOffers();
    setOffers(PRODUCT_TYPES.flatMap(type => storeOffers.find(offer => offer.type === type) ?? []));
    await refresh;
    setIsRefreshing(false);
  }, [entitlementService, runTask]);

  useEffect(() => void loadOffers(), [loadOffers]);

  return { offers, isRefreshing, loadOffers };
}

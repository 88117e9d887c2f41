import type {KeyValueStorage} from '../../app/lib/platform/device';
import type {
  BillingService,
  Entitlement,
  Plan,
} from '../../app/lib/services/billingService';

const STORAGE_KEY = 'localBilling';

const plans: Plan[] = [
  {id: 'studio', name: 'Studio', price: '€12 a month'},
  {id: 'agency', name: 'Agency', price: '€39 a month'},
];

export interface LocalBilling extends BillingService {
  /** Changes the entitlement as a store would, at a lapse or a purchase elsewhere. */
  switchTo(planId: string | null): Promise<void>;
}

/** Fixed plans that cost nothing, with the entitlement kept on the device. */
export function createLocalBilling(storage: KeyValueStorage): LocalBilling {
  const entitlement = async (): Promise<Entitlement> => ({
    planId: await storage.getItem(STORAGE_KEY),
  });
  const switchTo = (planId: string | null): Promise<void> =>
    planId
      ? storage.setItem(STORAGE_KEY, planId)
      : storage.removeItem(STORAGE_KEY);
  return {
    getPlans: async () => plans,
    async purchase(planId) {
      if (!plans.some(({id}) => id === planId)) {
        throw new Error(`There is no plan "${planId}"`);
      }
      await switchTo(planId);
      return {planId};
    },
    restore: entitlement,
    entitlement,
    switchTo,
  };
}

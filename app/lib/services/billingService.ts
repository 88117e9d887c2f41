export interface Plan {
  id: string;
  name: string;
  /** As the store words it, with its currency and period. */
  price: string;
}

export interface Entitlement {
  planId: string | null;
}

/** Subscriptions. An operator who sells plans hands one in from the entry file. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}

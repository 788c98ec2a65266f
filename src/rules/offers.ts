import type { Plan } from './schemas/account';
import type { PhonePlatform } from './schemas/device';

/** Google sells one product, with a base plan for each of our plans. */
export const PLAY_PRODUCT = 'premium';

/** Apple's product ids, and Google's base plan ids. */
const PLAN_IDS: Record<PhonePlatform, Map<string, Plan>> = {
  ios: new Map([
    ['app.lyrid.premium.monthly', 'monthly'],
    ['app.lyrid.premium.yearly', 'yearly'],
  ]),
  android: new Map([
    ['monthly', 'monthly'],
    ['yearly', 'yearly'],
  ]),
};

export const PRODUCT_IDS: Record<PhonePlatform, string[]> = {
  ios: [...PLAN_IDS.ios.keys()],
  android: [PLAY_PRODUCT],
};

export function planSoldAs(
  platform: PhonePlatform,
  planId: string = ''
): Plan | undefined {
  return PLAN_IDS[platform].get(planId);
}

/** What a year saves against twelve months, in whole percent, never overstated. */
export function yearlySaving(
  monthlyPrice: number,
  yearlyPrice: number
): number {
  const twelveMonths = Math.round(monthlyPrice * 100) * 12;
  const saved = twelveMonths - Math.round(yearlyPrice * 100);
  return saved > 0 ? Math.floor((saved * 100) / twelveMonths) : 0;
}

/** What a year saves against twelve months, in whole percent, never overstated. */
export function yearlySaving(
  monthlyPrice: number,
  yearlyPrice: number
): number {
  const twelveMonths = Math.round(monthlyPrice * 100) * 12;
  const saved = twelveMonths - Math.round(yearlyPrice * 100);
  return saved > 0 ? Math.floor((saved * 100) / twelveMonths) : 0;
}

import { computeSavingPercent, createPlans, formatMonthlyPrice } from './plans';

const createProduct = (id, price) => ({ id, price, currencyCode: 'USD', displayPrice: String(price) });

it('lists the yearly plan first and leaves out unknown products', () => {
  const plans = createPlans([
    createProduct('premium_monthly', 5),
    createProduct('tip', 1),
    createProduct('premium_yearly', 40),
  ]);
  expect(plans.map(({ name }) => name)).toEqual(['Yearly', 'Monthly']);
});

it.each([
  [34.99, 4.99, 41],
  [8.91, 0.99, 25],
  [70, 5, 0],
])('states the saving of %d a year over %d a month as %d percent', (yearlyPrice, monthlyPrice, expected) => {
  const plans = createPlans([
    createProduct('premium_yearly', yearlyPrice),
    createProduct('premium_monthly', monthlyPrice),
  ]);
  expect(computeSavingPercent(plans[0], plans)).toBe(expected);
});

it('states no saving when the store has no monthly plan', () => {
  const plans = createPlans([createProduct('premium_yearly', 40)]);
  expect(computeSavingPercent(plans[0], plans)).toBe(0);
});

it.each([
  ['$34.99', '$2.92', 34.99, 'USD', 'en-GB'],
  ['¥15,000', '¥1,250', 15_000, 'JPY', 'ja-JP'],
  ['1.234,56 kr.', '102,88 kr.', 1234.56, 'DKK', 'da-DK'],
])('formats a year at %s as %s a month', (displayPrice, expected, price, currencyCode, locale) => {
  const [plan] = createPlans([{ id: 'premium_yearly', displayPrice, price, currencyCode }]);
  expect(formatMonthlyPrice(plan, locale)).toBe(expected);
});

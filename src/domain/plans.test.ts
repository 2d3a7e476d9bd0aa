import { computeSavingPercent, createPlans, formatMonthlyPrice } from './plans';

const createProduct = (id, price, currencyCode = 'USD') => ({ id, price, currencyCode, displayPrice: String(price) });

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
  [34.99, 'USD', '$2.92'],
  [5000, 'JPY', '¥417'],
])('formats a year at %d %s as %s a month', (price, currencyCode, expected) => {
  expect(formatMonthlyPrice(createPlans([createProduct('premium_yearly', price, currencyCode)])[0], 'en-US')).toBe(
    expected,
  );
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { installBillingServices } from '../../../test/billingServer';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { setEntitlement } from '../../stores/entitlement';
import { navigation } from '../../stores/navigation';
import { queryClient } from '../../stores/queryClient';
import { COMPARISON_ROWS } from './comparison';
import { PremiumScreen } from './PremiumScreen';

afterEach(() => jest.restoreAllMocks());

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

it('compares the limits of the two tiers', () => {
  expect(COMPARISON_ROWS.map(Object.values)).toEqual([
    ['Speed reading', '5 min a day', '12 h a day'],
    ['Listening', '30 min a day', '12 h a day'],
    ['Speed books', '5', 'Unlimited'],
    ['Article imports', '2', '20 a day'],
    ['AI messages', '1 a day', '50 a day'],
    ['AI summaries', null, '10 a day'],
    ['Goals', '1', 'Unlimited'],
    ['Offline voices', null, 'Included'],
  ]);
});

it('buys the plan that is selected', async () => {
  const { store } = await installBillingServices();
  renderWithProviders(<PremiumScreen />);
  fireEvent.press(await screen.findByRole('radio', { name: 'Monthly, $4.99 a month' }));
  await pressButton('Subscribe');
  await screen.findByText('Premium is active');
  expect((await store.getPurchases())[0].proof).toContain('premium_monthly');
});

it('asks a signed-out user to sign in first', async () => {
  await installBillingServices({ isSignedIn: false });
  const navigate = jest.spyOn(navigation, 'navigate').mockImplementation();
  renderWithProviders(<PremiumScreen />);
  await pressButton('Sign in to subscribe');
  expect(navigate).toHaveBeenCalledWith('SignIn');
});

it('offers nothing to buy in a build without the billing module', async () => {
  const { services } = await installBillingServices();
  services.storeClient = null;
  renderWithProviders(<PremiumScreen />);
  await screen.findByText('The store isn’t available');
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

it.each([
  ['apple', 'https://apps.apple.com/account/subscriptions'],
  ['google', 'https://play.google.com/store/account/subscriptions'],
])('manages a subscription from %s in that store, also offline', async (source, expected) => {
  const { server } = await installBillingServices();
  server.isReachable = false;
  await setEntitlement({ tier: 'premium', validUntil: '2100-01-01T00:00:00Z', source });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderWithProviders(<PremiumScreen />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await pressButton(/^Manage subscription/);
  expect(openUrl).toHaveBeenCalledWith(expected);
});

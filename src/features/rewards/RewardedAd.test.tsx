import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { installTestServices } from '../../../test/testServices';
import { firstPartyAds } from '../../services/ads';
import { RewardedAd } from './RewardedAd';

const CREATIVE = { id: 'spring', advertiser: 'Harbour Books', headline: 'Spring list', body: 'New.', action: 'Browse' };

let outcome;

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  await installTestServices();
  outcome = firstPartyAds.showRewarded({ creative: CREATIVE, durationSeconds: 15 });
  renderWithProviders(<RewardedAd />);
  await advanceSeconds(0);
});

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

function setAppState(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

it('is earned after its whole duration', async () => {
  await advanceSeconds(15);
  fireEvent.press(screen.getByRole('button', { name: 'Close ad' }));
  expect(await outcome).toBe('earned');
});

it('is closed one second early', async () => {
  await advanceSeconds(14);
  fireEvent.press(screen.getByRole('button', { name: 'Close ad without the reward' }));
  expect(await outcome).toBe('closed');
});

it('does not count time in the background', async () => {
  await advanceSeconds(5);
  setAppState('background');
  await advanceSeconds(60);
  setAppState('active');
  await advanceSeconds(1);
  expect(screen.getByText('Reward in 9 seconds')).toBeTruthy();
});

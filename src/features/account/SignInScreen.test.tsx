import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { installTestServices } from '../../../test/testServices';
import { getAccount } from '../../stores/account';
import { SignInScreen } from './SignInScreen';

const navigation = { goBack: jest.fn() };

function submitSignIn(response: Response) {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  renderWithProviders(<SignInScreen navigation={navigation} />);
  fireEvent.changeText(screen.getByLabelText('Email'), ' Reader@Example.org ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  return fetchMock;
}

beforeEach(async () => {
  const { tokens } = await installTestServices();
  await tokens.setToken('guest', 'guest-1');
});

afterEach(() => jest.restoreAllMocks());

it('signs in with the device’s guest token, and goes back', async () => {
  const fetchMock = submitSignIn(new Response('{"accountId":"x","email":"reader@example.org","token":"t"}'));

  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled(), { timeout: 30_000 });

  expect(getAccount()).toEqual({ id: 'x', email: 'reader@example.org' });
  expect(await fetchMock.mock.calls[0][0].json()).toEqual({
    email: 'reader@example.org',
    password: 'correct horse',
    guestToken: 'guest-1',
  });
});

it('explains a rate limit and keeps what was typed', async () => {
  submitSignIn(new Response('{"code":"rate_limited","message":""}', { status: 429 }));

  await screen.findByText('Too many attempts. Wait a while, then try again.', {}, { timeout: 30_000 });

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

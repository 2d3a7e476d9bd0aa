import { emailSchema, newPasswordSchema, resetCodeSchema } from './credentials';

it('normalises an email as the keyboard types it', () => {
  expect(emailSchema.parse(' Zoë.Reader+books@Example.org ')).toBe('zoë.reader+books@example.org');
});

it.each(['', 'reader', 'reader@example', 'reader@example..org', 'a b@example.org'])(
  'refuses the email "%s"',
  (email) => {
    expect(emailSchema.safeParse(email).error?.issues[0].message).toBe(
      'Enter an email address, such as name@example.com.',
    );
  },
);

it.each([
  ['seven characters', '1234567', 'Use at least 8 characters.'],
  ['four emoji', '📚📚📚📚', 'Use at least 8 characters.'],
  ['74 bytes', 'é'.repeat(37), 'That’s too long. Use up to 72 characters, or fewer with accents or emoji.'],
])('refuses a new password of %s', (_, password, expected) => {
  expect(newPasswordSchema.safeParse(password).error?.issues[0].message).toBe(expected);
});

it('keeps the spaces around a password', () => {
  expect(newPasswordSchema.parse(' correct horse ')).toBe(' correct horse ');
});

it.each([' 1234 5678\n', '1234-5678', '１２３４５６７８'])('reads the reset code %j', (code) => {
  expect(resetCodeSchema.parse(code)).toBe('12345678');
});

import { goalFormSchema, parseGoalTarget } from './goalForm';

it.each([' 20 ', '020', '２０'])('reads %j as 20', (text) => {
  expect(parseGoalTarget(text)).toBe(20);
});

it.each(['', '0', '-5', '7.5', '1e2', 'ten', '721'])('refuses %j and names the range', (target) => {
  const { error } = goalFormSchema.safeParse({ type: 'minutesPerDay', target });
  expect(error.issues).toMatchObject([{ path: ['target'], message: 'Enter a whole number from 1 to 720 minutes.' }]);
});

import { isResetConfirmed } from './resetConfirmation';

it.each(['RESET', 'ＲＥＳＥＴ', 'reset', ' RESET ', '　ｒｅｓｅｔ　'])('accepts %j', text => {
  expect(isResetConfirmed(text)).toBe(true);
});

it.each(['', 'RESE', 'RESETS', 'RE SET', 'リセット'])('rejects %j', text => {
  expect(isResetConfirmed(text)).toBe(false);
});

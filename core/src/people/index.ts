export {
  CODE_LENGTH,
  INVITE_DAYS,
  MIN_PASSWORD_LENGTH,
  RESET_MINUTES,
} from './inputs';
export * from './models';

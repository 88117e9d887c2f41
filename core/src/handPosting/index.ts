export * from './actions';
export {snoozeMinutes} from './endpoints';
export * from './messages';
export * from './models';
export * from './postLink';
export * from './standing';

export * from './models';
export * from './outcomes';
export * from './newTimes';

export * from './days';
export * from './durations';
export * from './freeSlots';
export * from './wallTime';

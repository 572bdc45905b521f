export * from './budget-shares';
export * from './budgets';
export * from './outlook';
export * from './problems';
export * from './rescheduling';
export * from './waiting';

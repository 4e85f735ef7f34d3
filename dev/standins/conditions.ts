/** The faults that the dev panel can switch on. */
export interface Conditions {
  offline: boolean;
  store: 'normal' | 'slow' | 'unreachable' | 'refusing';
  cloud: 'normal' | 'refusing' | 'signed-out' | 'other-account';
  push: 'normal' | 'slow' | 'failing';
}

export const normalConditions = (): Conditions => ({
  offline: false,
  store: 'normal',
  cloud: 'normal',
  push: 'normal',
});

export const pause = (ms: number) =>
  new Promise((resolve) => setTimeout(resolve, ms));

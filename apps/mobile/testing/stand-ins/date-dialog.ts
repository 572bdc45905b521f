// Android's date dialog. It is dismissed unless a test says what was picked.
export const dateDialog = {
  open: jest.fn(async () => ({ action: 'dismissedAction' })),
  dismiss: async () => true,
};

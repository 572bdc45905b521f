export const CAN_CHOOSE_SERVER: boolean = false;

export const defaultServerOrigin = (): string => window.location.origin;

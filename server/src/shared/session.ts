export const MAX_DEVICE_NAME_LENGTH = 60;

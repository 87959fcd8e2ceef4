import { createDeviceServices } from '@/services/device/createDeviceServices';
import { startApp } from '@/startApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set, expected the address of the Karité server');
}

startApp(createDeviceServices(apiUrl));

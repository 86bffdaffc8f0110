import { registerHeadlessTasks } from '@/background/registerHeadlessTasks';
import type { Services } from '@/services';
import { nativeServices } from '@/services/nativeServices';

export const phoneServices: Services = { ...nativeServices, urlScheme: 'http' };

registerHeadlessTasks(phoneServices);

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { DeviceStorage } from '../services/device';

export const storage: DeviceStorage = createAsyncStorage('punnet');

import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from './ids';
import { imageVault } from './platform/image-vault';
import { openTabChannel } from './platform/other-tabs';
import type { Device } from './sync/device';

export const device: Device = { storage: AsyncStorage, images: imageVault, newId, openTabChannel, pace: 1 };

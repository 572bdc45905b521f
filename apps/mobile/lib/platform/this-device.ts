import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from './ids';
import { imageVault } from './image-vault';
import { openTabChannel } from './other-tabs';
import type { Device } from './device';

export const device: Device = { storage: AsyncStorage, images: imageVault, newId, openTabChannel, pace: 1 };

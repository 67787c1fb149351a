import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApp } from '@/app/createApp';
import { cleanUpFiles } from '@/services/device/cleanUpFiles';
import { deviceServices } from '@/services/device/deviceServices';

void preventAutoHideAsync();
cleanUpFiles();

registerRootComponent(createApp(deviceServices));

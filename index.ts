import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { QuizleafApp } from '@/app/QuizleafApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

void preventAutoHideAsync();

const services = createDeviceServices();

function DeviceApp(): ReactElement {
  return createElement(QuizleafApp, { services, onReady: hideSplashScreen });
}

registerRootComponent(DeviceApp);

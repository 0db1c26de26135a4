import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { App } from './src/App';
import { createPhoneServices } from './src/platform/createPhoneServices';
import { installRandomUuid } from './src/platform/installRandomUuid';

void preventAutoHideAsync();
installRandomUuid();

const services = createPhoneServices();

function PhoneRoot(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(PhoneRoot);

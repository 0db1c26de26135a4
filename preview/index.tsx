import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createPreviewServices } from './services/createPreviewServices';
import { createElement } from './services/createElement';

const MAX_PHONE_WIDTH = 600;

async function startApp(): Promise<void> {
  const services = await createPreviewServices();
  registerRootComponent(() => <App services={services} />);
}

/** In a frame, the app measures a phone's window and not the desktop's. */
function showPhoneFrame(): void {
  document.body.replaceChildren(createElement('iframe', { src: location.href, title: 'Phone' }));
}

if (window.innerWidth > MAX_PHONE_WIDTH) showPhoneFrame();
else void startApp();

import { registerRootComponent } from 'expo';
import { use, type ReactNode } from 'react';
import { App } from '../src/App';
import { createPreviewServices } from './services/createPreviewServices';

const servicesPromise = createPreviewServices();

function PreviewRoot(): ReactNode {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(PreviewRoot);

import { createRoot } from 'react-dom/client';

import { createPreviewServices } from './createPreviewServices';
import { installTouchInput } from './touchInput';
import { Workbench } from './Workbench';
import { App } from '../../App';

const MIN_WORKBENCH_WIDTH = 1200;

const root = createRoot(document.getElementById('root')!);

if (window === window.top && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  root.render(<Workbench />);
} else {
  installTouchInput();
  root.render(<App services={await createPreviewServices()} />);
}

import { createRoot } from 'react-dom/client';

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no #root element.');
}

// frame.css uses the same breakpoint. The iframe inside the frame is narrow, so it shows the app.
if (window.matchMedia('(width >= 800px)').matches) {
  const { renderFrame } = await import('./frame/renderFrame');
  renderFrame(createRoot(container));
} else {
  const { renderApp } = await import('./renderApp');
  renderApp(createRoot(container));
}

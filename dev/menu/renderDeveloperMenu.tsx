import { useEffect, useRef, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { Preview } from '../preview/startPreview';
import { PhonePanel } from './PhonePanel';
import { ServerPanel } from './ServerPanel';

const REFRESH_INTERVAL_MS = 1000;

const STYLES = `
  .layout { display: flex; flex: 1; justify-content: center; gap: 32px; padding: 20px; background: #e6dcc8; font: 14px system-ui; color: #33302a }
  .layout iframe { width: 360px; max-height: 780px; border: 0; border-radius: 24px; background: #faf4ea }
  .layout aside { width: 360px; overflow-y: auto }
  .layout h2 { margin: 20px 0 8px; font-size: 15px }
  .layout label, .layout li { display: flex; justify-content: space-between; gap: 8px; margin: 4px 0; overflow-wrap: anywhere }
  .layout ul { margin: 0; padding: 0 }
`;

function DeveloperMenu(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  // A new wrapper object on each tick renders the panels again, since the fakes mutate in place.
  const [{ preview }, setSnapshot] = useState<{ preview?: Preview }>({});
  useEffect(() => {
    const interval = setInterval(
      () => setSnapshot({ preview: frame.current?.contentWindow?.preview }),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);
  useEffect(() => preview?.phone.subscribe(() => setSnapshot({ preview })), [preview]);

  return (
    <div className="layout">
      <style>{STYLES}</style>
      <iframe
        ref={frame}
        title="Karité"
        src={window.location.href}
        allow="camera; microphone; autoplay"
      />
      <aside>
        <h1>Developer menu</h1>
        {preview && <ServerPanel preview={preview} />}
        {preview && <PhonePanel preview={preview} />}
      </aside>
    </div>
  );
}

export function renderDeveloperMenu(): void {
  createRoot(document.getElementById('root') ?? document.body).render(<DeveloperMenu />);
}
